export const QR_ARTICLES = [
  {
    id: 'qr_codes',
    kind: 'qr_codes',
    icon: 'qrcode-scan',
    title: 'How QR code scams work',
    body: [
      'You can’t read a QR code by eye, so a fake looks just like the real one. Scammers stick their own over the codes on parking meters, menus and chargers, or send them in letters and e-mails. The code leads to a copy of a payment or sign-in page.',
      'A code can also join a Wi-Fi network, call a number or link your messaging account to someone else’s computer. Scanning it with Picket does none of that: you see what it holds, and you decide.',
      'Picket looks only at the text in the code. It doesn’t visit the site, so a link without warnings can still be a scam.',
    ].join('\n\n'),
    fix: [
      'Feel for a sticker on top of the printed code.',
      'Compare the site name that Picket shows with the business you expect.',
      'To pay or sign in, use the company’s own app or type its address yourself.',
      'If you gave a fake page your details, change that password or call your bank now.',
    ].join('\n'),
  },
  {
    id: 'link_warnings',
    kind: 'link_warnings',
    icon: 'link-variant',
    title: 'What link warnings mean',
    body: [
      'The end of a site’s name says who runs it. “bank.example.com.login.example.net” belongs to example.net, so Picket shows that part in bold.',
      'Not https: the page travels unencrypted, and others on the network can read or change it. An @ in the address: everything before it is a login, often dressed up as a site you trust.',
      'Look-alike letters: other alphabets have letters that look like ours. Picket shows such a name in its encoded form, which starts with “xn--”. A number or an unusual port is normal for your own router or printer, and rare for a business.',
      'A shortened link hides its destination. Links that can run code, read files or command another app never open from Picket.',
    ].join('\n\n'),
    fix: [
      'Read the bold part of the name, letter by letter.',
      'Never type a password or card number on a page that isn’t https.',
      'If a warning is red, don’t open the link. Find the site yourself instead.',
    ].join('\n'),
  },
];
