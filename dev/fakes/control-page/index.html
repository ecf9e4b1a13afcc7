<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Minikent control page</title>
    <link rel="stylesheet" href="style.css" />
    <script src="jsQR.js"></script>
    <script type="module" src="controlPage.mjs"></script>
  </head>
  <body>
    <header>
      <h1>Minikent control page</h1>
      <p>
        Stands in for the venue's devices, the card processor and the mailbox.
        <a href="/venue/signs" target="_blank">Print the station signs</a>
      </p>
    </header>
    <main>
      <section>
        <h2>QR reader</h2>
        <p>
          Paste a screenshot anywhere on this page, choose an image, or hold a phone to the webcam. The code fills the
          gate and the till.
        </p>
        <label>Image <input id="qr-image" type="file" accept="image/*" /></label>
        <button id="qr-camera" type="button">Use the webcam</button>
        <video id="qr-video" hidden muted playsinline></video>
        <output id="qr-result"></output>
      </section>
      <form data-action="checkIn">
        <h2>Gate</h2>
        <label>QR payload <input name="qrPayload" /></label>
        <label>or the code under the QR <input name="ticketCode" /></label>
        <label>Wristband to link (optional) <input name="wristbandCode" /></label>
        <button>Check in</button>
        <output></output>
      </form>
      <form data-action="postCurrency">
        <h2>Station</h2>
        <label>Wristband <input name="wristbandCode" required /></label>
        <label
          >Type
          <select name="type">
            <option>earn</option>
            <option>spend</option>
          </select></label
        >
        <label>Mino <input name="amount" type="number" min="1" value="12" required /></label>
        <label>Activity id (optional) <input name="activityId" value="fire-station" /></label>
        <button>Post</button>
        <output></output>
      </form>
      <form data-action="releaseWristband">
        <h2>Exit</h2>
        <label>Wristband <input name="wristbandCode" required /></label>
        <button>Release</button>
        <output></output>
      </form>
      <form data-action="chargePurchase">
        <h2>Till</h2>
        <label>Payment QR payload <input name="qrPayload" required /></label>
        <label
          >Amount in lira <input name="amountTRY" type="number" min="0.01" step="0.01" value="120" required
        /></label>
        <label>Merchant point <input name="merchantPoint" value="Meydan Kafe" required /></label>
        <button>Charge</button>
        <output></output>
      </form>
      <form data-action="refund">
        <h2>Refund</h2>
        <label
          >Of
          <select name="resource">
            <option value="purchases">a purchase</option>
            <option value="orders">a ticket order</option>
          </select></label
        >
        <label>Id (a charge or a check-in shows it) <input name="id" required /></label>
        <button>Refund</button>
        <output></output>
      </form>
      <form data-action="setPaymentOutcome">
        <h2>Next payment</h2>
        <label
          >Outcome
          <select name="outcome">
            <option>paid</option>
            <option>failed</option>
          </select></label
        >
        <label>Delay in ms <input name="delayMs" type="number" min="0" value="0" required /></label>
        <button>Set</button>
        <output></output>
      </form>
      <form data-action="publish">
        <h2>Publish for today</h2>
        <label
          >Kind
          <select name="resource">
            <option value="events">event</option>
            <option value="promotions">promotion</option>
          </select></label
        >
        <label>Turkish title <input name="titleTr" value="Baloncuk Gösterisi" required /></label>
        <label>English title <input name="titleEn" value="Bubble Show" required /></label>
        <button>Publish</button>
        <output></output>
      </form>
      <section class="wide">
        <h2>Mailbox</h2>
        <div id="mailbox"></div>
      </section>
    </main>
  </body>
</html>
