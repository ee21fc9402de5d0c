<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Counterdesk dev page</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/page/style.css" />
    <script type="module" src="/dev/page/script.js"></script>
  </head>
  <body>
    <header>
      <svg class="mark" viewBox="-8 -7 40 40" aria-hidden="true">
        <path d="M3 20h18M4 16a8 8 0 0 1 16 0zM12 8V5m-2 0h4" />
      </svg>
      <div>
        <h1>Dev page</h1>
        <p>Play the store, and see what Counterdesk sends. Nothing leaves this computer.</p>
      </div>
      <a class="button secondary" href="{{ preview_url }}" target="_blank">Open the preview</a>
    </header>

    <main>
      <div class="column">
        <section>
          <h2>Test logins</h2>
          <p>The password is <code id="password">{{ password }}</code>. Each code works once.</p>
          <ul>
            {% for login in logins %}
            <li class="login">
              <div>
                <strong>{{ login.name }}</strong> <code>{{ login.email }}</code>
                <p>{{ login.description }}</p>
              </div>
              <code class="one-time-code" data-email="{{ login.email }}"></code>
            </li>
            {% endfor %}
          </ul>
          <progress id="code-lifetime" max="30" aria-label="Seconds until the next codes"></progress>
        </section>

        <section>
          <h2>AI drafts</h2>
          <p>How the fake provider answers Suggest and Improve.</p>
          <form id="ai-form" class="choices">
            {% for mode, label in [("text", "Canned text"), ("slow", "Slow"), ("timeout", "Time out"), ("error", "Error")] %}
            <label>
              <input type="radio" name="mode" value="{{ mode }}" {{ "checked" if mode == ai_mode }} />
              {{ label }}
            </label>
            {% endfor %}
          </form>
        </section>
      </div>

      <section>
        <h2>Post a request</h2>
        <p>Goes to <code>POST /intake</code> with the store's key.</p>
        <form id="intake-form" class="fields">
          <label>
            Store
            <select name="intakeKey">
              {% for intake_key, store in stores.items() %}
              <option value="{{ intake_key }}">{{ store.name }}</option>
              {% endfor %}
            </select>
          </label>
          <label>
            Priority
            <select name="priority">
              <option value="low">Low</option>
              <option value="normal" selected>Normal</option>
              <option value="high">High</option>
              <option value="urgent">Urgent</option>
            </select>
          </label>
          <label>Name <input name="name" value="Test Owner" required /></label>
          <label>Email <input name="contact" type="email" value="owner@example.com" required /></label>
          <label class="wide">Subject <input name="subject" value="Till 1 won't start" /></label>
          <label class="wide">
            Message
            <textarea name="body" rows="3" required>The screen stays black, and we open in ten minutes.</textarea>
          </label>
          <label>
            Channel
            <select name="channel">
              <option value="email">Email</option>
              <option value="webhook">Webhook</option>
            </select>
          </label>
          <label>
            Reply to ticket number
            <input name="ticketNumber" type="number" min="1" placeholder="None: a new ticket" />
          </label>
          <p class="wide">
            Replies to <code>{{ refused_local_part }}@example.com</code> fail to deliver.
          </p>
          <button class="button">Post request</button>
          <output></output>
        </form>
      </section>

      <div id="captures"></div>
    </main>
  </body>
</html>
