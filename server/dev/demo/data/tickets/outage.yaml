# Five stores report one card payment outage, which also happened three weeks ago.
- requester: priya
  opened: 23d
  priority: urgent
  subject: Card terminal declining all payments
  body: Every card payment is declined with "Host unreachable, error 91". I've tried three different cards.
  steps:
    - { after: 3m, by: ada, take: true }
    - { after: 9m, by: ada, note: "PayLane's primary gateway is down. Their backup host answers normally." }
    - after: 2m
      by: ada
      status: resolved
      reply: |-
        Hi Priya,

        PayLane's main gateway is down, but their backup works. On the terminal press Menu, then Network, choose Backup host and restart it. Payments will then go through, and declined cards weren't charged.

        Ada

- requester: marta
  opened: 74m
  priority: urgent
  unread: true
  subject: Card terminal declines every payment
  body: Our card terminal has declined every payment since we opened. The screen says "Host unreachable, error 91". Photo attached.
  files: [terminal-error.jpg]
  steps:
    - { after: 3m, by: ada, take: true }
    - after: 2m
      by: ada
      ai_assisted: true
      reply: Sorry, Marta. Please hold the power key for ten seconds, then try a small payment.
    - { after: 14m, by: ben, note: "Their internet is fine, both tills answer. This looks like PayLane's side." }
    - { after: 53m, message: "Still declining after the restart, and the queue is out the door." }

- requester: lucia
  opened: 52m
  priority: urgent
  unread: true
  subject: Can't take card payments
  body: Both card terminals decline everything with error 91. We've put up a cash only sign and people are walking out.

- requester: walt
  opened: 41m
  priority: high
  unread: true
  subject: PayLane terminals down on all tills
  body: Card payments declined on tills 1, 2 and 3. Terminal shows host unreachable. Internet works, I checked. Please advise.

- requester: hal
  opened: 27m
  priority: high
  unread: true
  subject: Customers' cards are being declined
  body: Four customers in a row have had a card payment declined, which can't be their banks. The terminal thinks for a while and then prints error 91.

- requester: priya
  opened: 11m
  priority: high
  unread: true
  subject: Card machine error 91 again
  body: The card terminal says host unreachable and the payment is declined. I have a wedding deposit to take this morning!
