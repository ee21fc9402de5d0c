- requester: walt
  opened: 40d
  subject: Till 3 freezes on returns
  body: Till 3 locks up whenever we process a return without a receipt.
  steps:
    - { after: 25m, by: ben, take: true }
    - { after: 2h, by: ben, reply: "It had missed an update. I've installed it and tested a return.", status: resolved }
    - { after: 2d, by: ben, status: closed }
    # More than seven days after closing, so this opens a follow-up ticket.
    - { after: 37d, message: "Till 3 is freezing on returns again, same as before." }

- requester: marta
  opened: 12d
  priority: urgent
  subject: No internet since the storm
  body: The router's LOS light is red and nothing connects.
  steps:
    - { after: 3m, by: ada, take: true }
    - { after: 12m, by: ada, reply: "Metrolink has a line down in your street. I've moved you to 4G, so the tills will work meanwhile.", status: on_hold }
    - { after: 9h, by: ada, reply: "The line is repaired and you're back on fibre.", status: resolved }
    - { after: 2d, by: ada, status: closed }

- requester: hal
  opened: 15d
  subject: Locked out of my email
  body: I have a new phone and the sign-in codes still go to the old one.
  steps:
    - { after: 14m, by: cleo, take: true }
    - { after: 10m, by: cleo, note: "Called the shop's landline and confirmed that it was Hal." }
    - { after: 6m, by: cleo, reply: "As we discussed, the codes now go to your new phone.", status: resolved }
    - { after: 2d, by: cleo, status: closed }

- requester: lucia
  opened: 18d
  subject: Cash drawer won't open
  priority: high
  body: The drawer on the front till clicks but stays shut.
  steps:
    - { after: 5m, by: ben, reply: "Check that its key is upright. If so, a coin is probably behind the tray: the release lever is underneath." }
    - { after: 8m, message: "A whole roll of quarters. Open now!" }
    - { after: 4m, by: ben, status: resolved }
    - { after: 2d, by: ben, status: closed }

- requester: victor
  opened: 9d
  subject: Scanned prescriptions come out blank
  body: The document scanner saves white pages, though it sounds normal.
  steps:
    - { after: 20m, by: cleo, take: true }
    - { after: 15m, by: cleo, reply: "It was set to scan the back side only. It now scans both and drops blank pages.", status: resolved }

- requester: priya
  opened: 34d
  priority: high
  subject: Web shop says "Not secure"
  body: A customer sent me a screenshot of a big red warning on our site.
  steps:
    - { after: 6m, by: ada, take: true }
    - { after: 20m, by: ada, reply: "The site's certificate failed to renew. It's renewed now, and we'll be alerted two weeks ahead in future.", status: resolved }
    - { after: 3d, by: ada, status: closed }

- requester: theo
  opened: 21d
  priority: low
  subject: Menu screen shows a screensaver
  body: The menu board above the counter switches to mountains after half an hour.
  steps:
    - { after: 3h, by: ben, reply: "I've turned off the screensaver. The menu will stay up all day.", status: resolved }
    - { after: 2d, by: ben, status: closed }

- requester: grace
  opened: 27d
  subject: Evidence of backups for our inspection
  body: The inspector wants proof that our records are backed up and that a restore has been tested.
  steps:
    - { after: 1h, by: ada, take: true }
    - { after: 5h, by: ada, reply: "The last twelve months of reports and restore tests are in your Compliance drive.", status: resolved }
    - { after: 4d, message: "We passed. Thank you all." }
    - { after: 1h, by: ada, status: resolved }
    - { after: 1d, by: ada, status: closed }

- requester: noor
  opened: 11d
  subject: Gift cards show a zero balance
  priority: high
  body: The gift cards that we sold last month scan as empty. Older ones are fine.
  steps:
    - { after: 9m, by: ada, assign: ben }
    - { after: 1h, by: ben, note: "The new batch has a different prefix that the till didn't know. Sales were recorded." }
    - { after: 30m, by: ben, reply: "All 46 cards show their balances again. No money was lost.", status: resolved }

- requester: walt
  opened: 16d
  subject: Paint mixer PC asks for a license
  body: The tinting software says that its license expired and won't mix anything.
  steps:
    - { after: 18m, by: ben, take: true }
    - { after: 40m, by: ben, reply: "Its clock had jumped back to 2009 because of a flat battery. I've set it and will replace the battery on my next visit.", status: resolved }
    - { after: 5d, by: ben, status: closed }

- requester: sam
  opened: 14d
  priority: low
  subject: Wi-Fi sign-in page never loads
  body: My laptop joins the café's network, but the page where you accept the terms stays white.
  steps:
    - { after: 2h, by: cleo, reply: "Some VPNs block that page. Pause yours, accept the terms, then turn it back on.", status: resolved }
    - { after: 3d, by: cleo, status: closed }

- requester: colm
  opened: 25d
  priority: low
  subject: Please delete my saved address
  body: I've moved, and the shop keeps suggesting my old address at checkout.
  steps:
    - { after: 4h, by: cleo, reply: "The old address is gone from your account.", status: resolved }
    - { after: 2d, by: cleo, status: closed }

- requester: marta
  opened: 8d
  subject: Allergen labels print too faint
  body: The ingredient lists are barely readable, which worries me for the nut warnings.
  priority: high
  steps:
    - { after: 11m, by: ada, take: true }
    - { after: 7m, by: ada, reply: "Wipe the print head with one of the alcohol pads in the printer's box. I've also raised the darkness setting." }
    - { after: 35m, message: "Nice and black again." }
    - { after: 5m, by: ada, status: resolved }

- requester: hal
  opened: 45d
  priority: low
  subject: Projector for an author evening
  body: We have a reading next month, and the author wants to show slides. What should we borrow?
  steps:
    - { after: 6h, by: ada, reply: "Borrow ours. We'll drop it off that afternoon, with adapters for any laptop.", status: resolved }
    - { after: 20d, by: ada, status: closed }

- requester: lucia
  opened: 10d
  subject: Delivery app orders arrive twice
  body: Each delivery order prints two kitchen tickets, and we've made a few lunches twice.
  steps:
    - { after: 16m, by: cleo, take: true }
    - { after: 45m, by: cleo, reply: "Both tills were accepting the orders. Only the front one does now.", status: resolved }

- requester: victor
  opened: 31d
  subject: Power backup beeps every minute
  body: The black box under the dispensary counter beeps constantly and shows a battery symbol.
  steps:
    - { after: 22m, by: ada, reply: "Its battery is worn out. Hold the mute key for three seconds; we'll swap the battery tomorrow.", status: on_hold }
    - { after: 23h, by: ada, reply: "The new battery is in and passed its test.", status: resolved }
    - { after: 2d, by: ada, status: closed }

- requester: dee
  opened: 19d
  channel: webhook
  priority: low
  subject: Add a second buyer to our account
  body: Our site foreman needs his own portal login, with a $500 limit per order.
  steps:
    - { after: 3h, by: ben, reply: "Walt approved it. The foreman's invitation is in your portal's Team page.", status: resolved }
    - { after: 2d, by: ben, status: closed }

- requester: theo
  opened: 13d
  subject: Time clock is an hour out
  body: Everyone's shifts show as starting an hour late.
  steps:
    - { after: 50m, by: ben, reply: "The clock had the wrong time zone. I've corrected it and this week's shifts.", status: resolved }
