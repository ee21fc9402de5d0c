- requester: grace
  opened: 18m
  priority: high
  unread: true
  subject: Label printer skips every other label
  body: The dispensing label printer feeds a blank label after each one it prints. We changed the roll this morning and we're getting through labels fast.

- requester: theo
  opened: 95m
  subject: Email login for a new starter
  priority: low
  body: Rosa joins the counter team next week. Could she have an email address and a till PIN?
  steps:
    - { after: 25m, by: ben, take: true }
    - { after: 4m, by: ben, reply: "Of course. What's her surname, and should she be able to give refunds?" }
    - { after: 31m, message: "Rosa Bianchi. No refunds for now, please. There's no rush." }

- requester: lucia
  opened: 3h
  subject: Guest Wi-Fi drops at lunchtime
  body: When the café fills up, customers get kicked off the Wi-Fi. It's fine again by mid-afternoon.
  steps:
    - { after: 16m, by: ada, assign: cleo }
    - { after: 22m, by: cleo, note: "The guest DHCP pool has only 30 addresses, with 24-hour leases. One access point is also missing from the controller." }
    - after: 96m
      by: cleo
      reply: I've made room for 200 guests, Lucía. One of the two access points looks switched off, though. Could you send a photo of the lights on the one by the window?

- requester: victor
  opened: 4h
  priority: high
  unread: true
  subject: Fridge monitor stopped sending alerts
  body: The vaccine fridge's monitor shows the right temperature, but we've had no daily report for two days. We need those for our records.
  steps:
    - { after: 7m, by: cleo, take: true }
    - { after: 18m, by: cleo, reply: "It lost its Wi-Fi when the password changed, and I've reconnected it. The readings were stored, so nothing is missing. Did the two reports arrive?" }
    - { after: 170m, message: "One arrived. The second is there too, but the attachment is empty." }

- requester: noor
  opened: 5h
  subject: Supplier invoice looks suspicious
  priority: high
  body: |-
    We had an email from our main distributor saying that their bank details have changed, and asking us to pay today. The address looks slightly off. I haven't clicked anything. Is it real?

    Noor
  steps:
    - { after: 6m, by: ada, take: true }
    - after: 9m
      by: ada
      reply: Well spotted, Noor. It's a fake, sent from a domain registered two days ago. Please don't pay it. I've blocked the sender. Did anyone else open it?
    - after: 200m
      message: |-
        Hal opened it but says he didn't touch the link. Should he change his password anyway?

        Ada Okafor <support@example.com> wrote:
        > Well spotted, Noor. It's a fake, sent from a domain registered two days ago.
        > Please don't pay it. I've blocked the sender. Did anyone else open it?

- requester: colm
  opened: 150m
  subject: No confirmation for my online order
  body: I ordered a bouquet for my mother (order 20418) and was charged, but I never got a confirmation. Did it go through?
  steps:
    - { after: 19m, by: ben, take: true }
    - after: 11m
      by: ben
      reply: Hi Colm, order 20418 went through and is booked for delivery tomorrow. I've sent the confirmation again.
      delivery_error: "552 5.2.2 The recipient's mailbox is full"
    - { after: 6m, by: ben, note: "His mailbox is full, which explains the missing confirmation too. Asked Priya to phone him." }

- requester: dee
  opened: 130m
  channel: webhook
  unread: true
  subject: Trade portal shows the wrong balance
  body: The portal says we owe $1,840.50, but we paid that invoice last week. It won't let me order until the balance is cleared.

- requester: walt
  opened: 6h
  subject: Yard camera is black at night
  body: Camera 4 over the timber yard is fine in daylight, but the night recording is completely black.
  steps:
    - { after: 40m, by: ben, take: true }
    - { after: 35m, by: ben, note: "The infrared ring is dead. It's under warranty until August." }
    - after: 12m
      by: ben
      status: on_hold
      reply: The camera's night lights have failed, Walt. A warranty replacement is on its way and should take three working days. Please leave the yard floodlight on until then.

- requester: marta
  opened: 7h
  subject: Receipt printer offline at till 2
  priority: high
  body: It shows a red light and won't feed any paper.
  steps:
    - { after: 4m, by: ben, take: true }
    - { after: 2m, by: ben, reply: "That's usually the cutter. Open the front cover and turn the small wheel until the blade slides back, then close the lid firmly." }
    - { after: 9m, message: "There was half a receipt stuck in it. Printing again, thank you!" }
    - { after: 3m, by: ben, status: resolved }

- requester: hal
  opened: 200m
  subject: Stock import stops halfway
  body: The weekly stock file from our distributor stops importing with "invalid ISBN". I've attached the lines around where it gives up.
  files: [stock-import.csv]
  steps:
    - { after: 30m, by: ada, take: true }
    - { after: 20m, by: ada, note: "Row 4 was saved from a spreadsheet, which turned the ISBN into 9.78031E+12. I'll ask for the untouched file." }

- requester: lucia
  opened: 110m
  unread: true
  subject: La pantalla de cocina va con retraso
  body: Hola, los pedidos tardan casi dos minutos en aparecer en la pantalla de la cocina. Ayer funcionaba bien. ¿Podéis echarle un vistazo?

- requester: june
  opened: 8h
  priority: low
  unread: true
  subject: Loyalty points missing from the app
  body: I got a new phone and my 340 points are gone. I was two coffees away from a free cake 🎂

- requester: grace
  opened: 9h
  priority: urgent
  subject: Dispensing PC won't start
  body: The main dispensing PC is stuck on "Preparing automatic repair". We open in twenty minutes.
  steps:
    - { after: 2m, by: ada, take: true }
    - { after: 1m, by: ada, reply: "Please use the second PC for now, Grace. It has the same records. May I connect to the main one?", status: open }
    - { after: 2m, message: "Yes, go ahead." }
    - { after: 24m, by: ada, note: "Rolled back last night's storage driver update and paused it on both PCs." }
    - { after: 2m, by: ada, reply: "It's running again. An overnight update was the cause, and I've removed it. No records were affected.", status: resolved }

- requester: sam
  opened: 5h
  priority: low
  subject: Table QR code opens last summer's menu
  body: The code on table 6 opens a menu with iced drinks and old prices. The other tables seem right.
  steps:
    - { after: 70m, by: cleo, take: true }
    - { after: 15m, by: cleo, reply: "Thanks for telling us, Sam. That sticker pointed at an old page, which now leads to the current menu.", status: resolved }

- requester: priya
  opened: 6h
  subject: Delivery slots missing from the web shop
  body: Customers can't pick any delivery day after the end of this month. The calendar is all grey.
  steps:
    - { after: 21m, by: ada, take: true }
    - { after: 17m, by: ada, reply: "The calendar only opens 30 days ahead. I can make that 90, so that people can book for Valentine's Day. Do you want a daily limit on orders?" }
