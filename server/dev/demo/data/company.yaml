# The stores, logins, saved views and saved replies. Other data files refer to them by key.
stores:
  bakery:
    name: Harbor Bakery
    inbound_address: bakery@support.example.com
    note: |-
      2 Tillpoint T2 tills, PayLane P400 card terminals, Epson TM-T88 printers.
      Fibre from Metrolink. The router is above the walk-in fridge.
      Never restart a till during the morning rush.
    requesters:
      marta: { name: Marta Kowalski, kind: owner, contact: marta@harborbakery.example.com }
      theo: { name: Theo Grant, kind: owner, contact: theo@harborbakery.example.com }
      june: { name: June Park, kind: customer, contact: june.park@example.org }
  florist:
    name: Fern & Ivy Florist
    inbound_address: florist@support.example.com
    note: |-
      1 iPad till, a PayLane P400 and a Zebra label printer. The web shop is on our hosting.
      Priya is out on deliveries most afternoons: call 202-555-0143.
    requesters:
      priya: { name: Priya Raman, kind: owner, contact: priya@fernandivy.example.com }
      colm: { name: Colm Doyle, kind: customer, contact: colm.doyle@example.org }
  books:
    name: Northside Books
    inbound_address: books@support.example.com
    note: |-
      1 till, a stock tablet with a Bluetooth scanner, and the office PC upstairs.
      Cable from Metrolink. The NAS backs up nightly.
    requesters:
      hal: { name: Hal Brennan, kind: owner, contact: hal@northsidebooks.example.com }
      noor: { name: Noor Haddad, kind: owner, contact: noor@northsidebooks.example.com }
  cafe:
    name: Juniper Café
    inbound_address: cafe@support.example.com
    note: |-
      2 tills, a kitchen display and guest Wi-Fi on 2 access points.
      Lucía sometimes writes in Spanish. The spare card terminal is in the office drawer.
    requesters:
      lucia: { name: Lucía Ortega, kind: owner, contact: lucia@junipercafe.example.com }
      sam: { name: Sam Whitaker, kind: customer, contact: sam.whitaker@example.org }
  hardware:
    name: Oakline Hardware
    inbound_address: hardware@support.example.com
    has_webhook: true
    note: |-
      3 tills, a trade counter PC and 6 cameras. 4G backup line in the comms cabinet.
      Trade customers write through the store's own portal.
    requesters:
      walt: { name: Walt Jennings, kind: owner, contact: walt@oakline.example.com }
      dee: { name: Dee Alvarez, kind: customer, contact: trade-account-2217 }
  pharmacy:
    name: Maple Pharmacy
    inbound_address: pharmacy@support.example.com
    note: |-
      The dispensing PCs hold patient data: ask Grace before any remote session.
      Card payments go through the bank's own terminal, not PayLane.
    requesters:
      grace: { name: Grace Adeyemi, kind: owner, contact: grace@maplepharmacy.example.com }
      victor: { name: Victor Chen, kind: owner, contact: victor@maplepharmacy.example.com }
  cycles:
    name: Lakeview Cycles
    inbound_address: cycles@support.example.com

logins:
  ada:
    email: lead@example.com
    name: Ada Okafor
    role: lead
    description: Team lead with six stores
    stores: [bakery, florist, books, cafe, hardware, pharmacy]
  ben:
    email: agent@example.com
    name: Ben Lindqvist
    role: agent
    description: Agent without Maple Pharmacy
    stores: [bakery, florist, books, cafe, hardware]
  cleo:
    email: agent2@example.com
    name: Cleo Marsh
    role: agent
    description: Agent with four stores
    stores: [florist, books, cafe, pharmacy]
  dana:
    email: empty@example.com
    name: Dana Whitfield
    role: lead
    description: Team lead whose only store has no tickets
    stores: [cycles]
  eli:
    email: nonstaff@example.com
    name: Eli Novak
    description: Account with no staff role

saved_views:
  - { name: Urgent and high, owners: [ada, ben, cleo], priorities: [urgent, high] }
  - { name: Needs an owner, owners: [ada], statuses: [new, open], assignee: unassigned }
  - { name: Waiting on the store, owners: [ada, ben], statuses: [pending, on_hold] }
  - { name: My open tickets, owners: [ada, ben, cleo], statuses: [open], assignee: me }
  - { name: Bakery and café, owners: [ada, ben], stores: [bakery, cafe] }
  - { name: Finished work, owners: [ada], statuses: [resolved, closed] }

saved_replies:
  - author: ada
    scope: team
    title: We're on it
    body: |-
      Hi {requester},

      Thanks for letting us know. I'm looking into this now and will update you shortly.

      {agent}
  - author: ada
    scope: team
    title: Restart the card terminal
    body: |-
      Hi {requester},

      Please hold the terminal's power key for ten seconds, wait for the Ready screen, then try a small payment.

      {agent}
  - author: ada
    scope: team
    title: Ask for a photo
    body: Hi {requester}, could you reply with a photo of the screen, with the whole message visible?
  - author: ada
    scope: team
    title: Closing the ticket
    body: |-
      Hi {requester},

      Glad that {store} is running again. If the problem returns, reply to this message and ticket {ticket} will reopen.

      {agent}
  - author: ada
    scope: personal
    title: Book a site visit
    body: Hi {requester}, this needs a visit. Which morning or afternoon suits {store} best?
  - author: ben
    scope: personal
    title: Remote session
    body: Hi {requester}, I'd like to connect to the till for a few minutes. Tell me when it's quiet.
