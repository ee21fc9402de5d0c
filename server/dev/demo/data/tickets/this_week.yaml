- requester: hal
  opened: 2d
  subject: Scanner won't pair with the stock tablet
  body: The barcode scanner beeps three times and never appears in the tablet's Bluetooth list.
  steps:
    - { after: 50m, by: cleo, take: true }
    - { after: 10m, by: cleo, reply: "Please scan the reset barcode on the underside of its cradle and try again." }
    - { after: 3h, message: "No luck. It did take a tumble off the ladder last week, if that matters." }
    - { after: 21h, by: cleo, reply: "It does matter! A replacement is ordered and due in two days.", status: on_hold }

- requester: theo
  opened: 26h
  subject: End-of-day report doesn't match the drawer
  body: Till 1's report was $62 higher than the cash we counted, two nights running.
  steps:
    - { after: 35m, by: ada, take: true }
    - { after: 1h, by: ada, note: "Both nights have a $62 wholesale order rung up as cash just after opening." }
    - { after: 5m, by: ada, reply: "Each day has one $62 sale marked as cash, just after opening. Could that be the hotel's standing order, which they pay by invoice?" }

- requester: victor
  opened: 3d
  subject: Phones cut off after 15 minutes
  body: Long calls to the surgery drop at exactly 15 minutes, usually while we're still on hold.
  steps:
    - { after: 1h, by: ada, assign: cleo }
    - { after: 2h, by: cleo, note: "The session refresh from the carrier never arrives. Carrier case 88-41207." }
    - { after: 5m, by: cleo, reply: "The fault is at the phone company, and I've opened a case with them. I'll write as soon as they answer.", status: on_hold }

- requester: walt
  opened: 2d
  priority: low
  subject: Quote for a fourth till
  body: We're opening a garden section in spring and need a till out there. It's about 40 meters from the building.
  steps:
    - { after: 3h, by: ada, take: true }
    - { after: 20h, by: ada, reply: "I've priced two options: a buried cable, or an outdoor wireless link. Is there already power where the till will stand?" }

- requester: noor
  opened: 28h
  subject: Office PC is very slow
  body: It takes ten minutes to start and the fan never stops. Doing the accounts is painful.
  steps:
    - { after: 2h, by: ben, take: true }
    - { after: 30m, by: ben, reply: "Its hard disk is wearing out. Your files are safe on the NAS. I can fit a new drive in about an hour: which day suits you?" }
    - { after: 16h, message: "Any morning before we open. Ring the side bell." }

- requester: marta
  opened: 3d
  priority: low
  subject: Add the winter specials to the tills
  body: Could you add cardamom buns at $4.25 and spiced hot chocolate at $4.75?
  steps:
    - { after: 2h, by: ben, take: true }
    - { after: 15m, by: ben, reply: "Both are on the tills now, under Specials.", status: resolved }

- requester: lucia
  opened: 4d
  subject: Music stops whenever the phone rings
  priority: low
  body: The speakers go silent when a call comes in, and someone has to restart the playlist.
  steps:
    - { after: 5h, by: cleo, take: true }
    - { after: 10m, by: cleo, reply: "The music plays from the shop's mobile. Could we move it to the old tablet in the office? If it still charges, I can set it up remotely." }

- requester: grace
  opened: 2d
  subject: Remove access for a locum who has left
  priority: high
  body: Our locum finished yesterday. Please close his accounts and take him off the alarm app.
  steps:
    - { after: 12m, by: cleo, take: true }
    - { after: 25m, by: cleo, reply: "Done: email, dispensing system and alarm app. His mailbox forwards to you for 30 days.", status: resolved }

- requester: priya
  opened: 30h
  subject: Gift message is cut off on the labels
  body: Anything longer than three lines disappears off the bottom of the label. One said "With deepest" and nothing else.
  steps:
    - { after: 45m, by: cleo, take: true }
    - { after: 2h, by: cleo, reply: "Long messages now shrink to fit. Could you reprint that order to check?", status: resolved }
    - { after: 19h, message: "They fit now, but accents come out as question marks. Zoë became Zo?" }

- requester: dee
  opened: 4d
  channel: webhook
  subject: Can't download last month's statement
  body: The statement button in the portal spins and then nothing happens.
  steps:
    - { after: 1h, by: ben, take: true }
    - { after: 50m, by: ben, reply: "Statements of more than 20 pages were timing out. That's fixed, and yours downloads now.", status: resolved }

- requester: hal
  opened: 5d
  subject: Backup warning on the NAS
  priority: high
  body: The little box upstairs has an orange light and emails me "Storage pool degraded" every hour.
  steps:
    - { after: 10m, by: ada, take: true }
    - { after: 8m, by: ada, reply: "One of its two disks has failed. Nothing is lost, and I'll bring a new one tomorrow.", status: on_hold }
    - { after: 26h, by: ada, note: "Replaced disk 2. The rebuild and a test restore both passed." }
    - { after: 5m, by: ada, reply: "The new disk is in, and I've tested a restore. The emails will stop.", status: resolved }

- requester: theo
  opened: 2d
  subject: Scales send the wrong weight to the till
  body: The counter scales read 500 g but the till charges for 50 g. Customers are delighted.
  priority: high
  steps:
    - { after: 6m, by: ben, take: true }
    - { after: 20m, by: ben, reply: "A till update reset the decimal setting. I've corrected it. Please weigh something to check." }
    - { after: 14m, message: "Right again. Thanks, Ben." }
    - { after: 10m, by: ben, status: resolved }

- requester: victor
  opened: 27h
  priority: low
  subject: Second monitor for the consultation room
  body: We'd like a second screen so that patients can see their results. Nothing fancy.
  steps:
    - { after: 4h, by: ada, note: "There's a spare 24-inch in our store room. It needs a DisplayPort cable." }

- requester: walt
  opened: 3d
  subject: Key-cutting machine lost its network
  body: The key machine can't reach its blank catalog since the electrician was here.
  steps:
    - { after: 30m, by: ada, assign: ben }
    - { after: 25m, by: ben, reply: "Its socket shows as unplugged at the cabinet. Is there a loose blue cable labelled 14? It belongs in any free port of the upper switch." }

- requester: lucia
  opened: 5d
  subject: Tips aren't split in the payroll export
  body: The export puts all the tips under my name. The team would like a word with me.
  steps:
    - { after: 1h, by: ada, take: true }
    - { after: 3h, by: ada, reply: "The tills were left signed in as you. They now ask for a PIN at each sale, and I've split last week's tips by shift.", status: resolved }

- requester: june
  opened: 6d
  subject: Charged twice for a birthday cake
  body: My bank shows two charges of $48 for one online order.
  steps:
    - { after: 40m, by: ben, take: true }
    - { after: 30m, by: ben, reply: "Sorry about that, June. One is only a hold from a first attempt that timed out. I've released it, and it should vanish within three days.", status: resolved }

- requester: noor
  opened: 4d
  priority: low
  subject: Newsletter lands in spam
  body: Several regulars found our events newsletter in their junk mail.
  steps:
    - { after: 3h, by: cleo, take: true }
    - { after: 2h, by: cleo, note: "The newsletter service has no DKIM record. Hal's nephew holds the registrar login." }
    - { after: 4m, by: cleo, reply: "We need to add one record to your domain. Could you ask Hal's nephew to give us access?" }

- requester: grace
  opened: 6d
  subject: Holiday opening hours on the phone greeting
  priority: low
  body: The phone greeting still gives our holiday hours.
  steps:
    - { after: 2h, by: cleo, reply: "The normal greeting is back, and next year it will switch by itself.", status: resolved }
    - { after: 3d, by: cleo, status: closed }

- requester: marta
  opened: 31h
  subject: Online orders don't ring in the kitchen
  body: The tablet shows new orders but makes no sound, so we missed two this morning.
  steps:
    - { after: 15m, by: ada, take: true }
    - { after: 10m, by: ada, reply: "Do Not Disturb was on a schedule that ended after you open. I've removed it. Tell me if tomorrow's first order rings." }

- requester: priya
  opened: 5d
  priority: low
  subject: Move the till to the new counter
  body: The carpenter is building our new counter. Can someone move the till and tidy the cables once he's done?
  steps:
    - { after: 4h, by: ben, take: true }
    - { after: 10m, by: ben, reply: "Gladly. Ask him for a 60 mm cable hole at the back, and tell us when he has a finish date.", status: on_hold }
