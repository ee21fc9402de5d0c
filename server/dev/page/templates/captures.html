{% macro render_time(capture) %}
<time>{{ capture.received_at.astimezone().strftime("%H:%M:%S") }}</time>
{% endmacro %}

<section>
  <h2>Pushes <span class="count">{{ captures.pushes | length }}</span></h2>
  <ul>
    {% for push in captures.pushes | reverse %}
    <li>
      <button class="capture {{ 'urgent' if push.is_urgent }}" data-push-id="{{ push.id }}">
        {{ render_time(push) }}
        <strong>{{ push.title }}</strong>
        <span>{{ push.body }}</span>
        <span class="action">Tap to open in the app</span>
      </button>
    </li>
    {% else %}
    <li class="empty">Sign in to the app, then post a request.</li>
    {% endfor %}
  </ul>
</section>

<section>
  <h2>Mail <span class="count">{{ captures.mails | length }}</span></h2>
  <ul>
    {% for mail in captures.mails | reverse %}
    <li class="capture">
      {{ render_time(mail) }}
      <strong>{{ mail.subject }}</strong>
      <p>{{ mail.sender }} to {{ mail.recipients | join(", ") }}</p>
      <pre>{{ mail.text | trim }}</pre>
      {% if mail.attachment_names %}
      <p>Attached: {{ mail.attachment_names | join(", ") }}</p>
      {% endif %}
    </li>
    {% else %}
    <li class="empty">Reply to a ticket in the app.</li>
    {% endfor %}
  </ul>
</section>

<section>
  <h2>Webhooks <span class="count">{{ captures.webhooks | length }}</span></h2>
  <ul>
    {% for webhook in captures.webhooks | reverse %}
    <li class="capture">
      {{ render_time(webhook) }}
      <strong>{{ webhook.headers["webhook-id"] }}</strong>
      <pre><code>{{ webhook.body }}</code></pre>
    </li>
    {% else %}
    <li class="empty">Reply to a ticket on the webhook channel.</li>
    {% endfor %}
  </ul>
</section>
