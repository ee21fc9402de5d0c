- keywords: [card, payment, terminal]
  advice: >-
    I'm sorry that you can't take cards right now. Please check that the terminal shows a network
    symbol, then try a small payment. If it's declined, tell me the exact message on the slip.
- keywords: [print, label, receipt]
  advice: >-
    Please take the roll out, reseat it and close the lid until it clicks. Then switch the printer
    off and on. If it still misbehaves, could you send a photo of its lights?
- keywords: [wi-fi, internet, network, router]
  advice: >-
    Could you tell me which lights are on at the router, and whether every device is affected or
    only some? A photo of the router would help.
- keywords: [email, login, password, invoice]
  advice: >-
    Thanks for checking with us. Which account is this about, and does it still open on any other
    device? Please don't send us a password.
- keywords: [till, scanner, scales, screen]
  advice: >-
    When there's a quiet moment, please check that its cables are pushed in and restart it. If the
    problem comes back, could you send a photo of what the screen shows?
- keywords: []
  advice: >-
    Thanks for letting us know. When did you first notice this, and did anything change around
    then? A photo or screenshot would help me find the cause.
