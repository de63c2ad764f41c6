<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Warraq dev console</title>
    <link rel="icon" href="data:," />
    <style>
      * {
        box-sizing: border-box;
      }
      body {
        margin: 0;
        background: #f7f8fa;
        color: #111827;
        font:
          14px/1.5 system-ui,
          sans-serif;
      }
      header {
        position: sticky;
        top: 0;
        display: flex;
        flex-wrap: wrap;
        gap: 8px 24px;
        align-items: center;
        padding: 12px 20px;
        background: #065f46;
        color: #fff;
      }
      h1 {
        margin: 0;
        font-size: 18px;
      }
      h2 {
        margin: 0;
        font-size: 16px;
      }
      main {
        display: grid;
        grid-template-columns: repeat(auto-fit, minmax(340px, 1fr));
        gap: 16px;
        align-items: start;
        padding: 20px;
      }
      section,
      form {
        display: grid;
        gap: 10px;
      }
      section {
        padding: 16px;
        border: 1px solid #e8eaed;
        border-radius: 16px;
        background: #fff;
      }
      label,
      li,
      .row {
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
        align-items: center;
      }
      input,
      select,
      button {
        min-width: 0;
        padding: 7px 12px;
        border: 1px solid #d1d5db;
        border-radius: 10px;
        font: inherit;
      }
      input[type='text'],
      select {
        flex: 1;
      }
      input[type='number'] {
        width: 96px;
      }
      button {
        border-color: transparent;
        background: #d1fae5;
        color: #047857;
        font-weight: 600;
        cursor: pointer;
      }
      ul {
        max-height: 380px;
        margin: 0;
        padding: 0;
        overflow: auto;
      }
      li {
        padding: 8px 0;
        border-top: 1px solid #e8eaed;
      }
      li > span {
        flex: 1 1 auto;
      }
      .failed {
        padding: 2px 8px;
        border-radius: 6px;
        background: #fee2e2;
        color: #b91c1c;
      }
    </style>
    <script type="module" src="/dev/console.js"></script>
  </head>
  <body>
    <header>
      <h1>Warraq dev console</h1>
      <label
        >Shop
        <select id="shop"></select
      ></label>
      <output id="outcome"></output>
      <span id="server-away" class="failed" role="alert" hidden>The server does not answer.</span>
    </header>
    <main>
      <section>
        <h2>Customer</h2>
        <form id="order-form">
          <label
            >Product
            <select id="product" name="productId"></select
          ></label>
          <label>Quantity <input name="qty" type="number" value="1" /></label>
          <label>Message to the shop <input name="customerNote" type="text" dir="auto" /></label>
          <button>Place order</button>
        </form>
        <form id="print-form">
          <label>File (12 sample pages if none) <input name="file" type="file" /></label>
          <div class="row">
            <label>Copies <input name="copies" type="number" value="2" /></label>
            <label><input name="color" type="checkbox" /> Colour</label>
            <label><input name="binding" type="checkbox" /> Binding</label>
          </div>
          <button>Order a print job</button>
        </form>
        <ul id="orders" aria-label="Orders placed here"></ul>
      </section>
      <section>
        <h2>Back office</h2>
        <form id="review-form">
          <label
            >Reason <input name="reason" type="text" dir="auto" value="The pin is not at the shop."
          /></label>
          <div class="row">
            <button name="status" value="approved">Approve</button>
            <button name="status" value="rejected">Reject</button>
            <button name="status" value="suspended">Suspend</button>
          </div>
        </form>
        <form id="note-form">
          <label>Title <input name="title" type="text" dir="auto" value="Exam season" /></label>
          <label
            >Note
            <input
              name="body"
              type="text"
              dir="auto"
              value="Expect more orders for study notes this week."
          /></label>
          <div class="row">
            <button name="to" value="one">Send to this shop</button>
            <button name="to" value="all">Send to every shop</button>
          </div>
        </form>
        <h2>Cancel requests</h2>
        <ul id="cancel-requests" aria-label="Cancel requests"></ul>
        <h2>Sent SMS</h2>
        <ul id="sms" aria-label="Sent SMS"></ul>
      </section>
      <section>
        <h2>Delivery company</h2>
        <form id="courier-form">
          <label
            >Mode
            <select name="mode">
              <option value="timer">Drivers follow a timer</option>
              <option value="manual">Drivers follow the buttons</option>
              <option value="refuse">Refuse</option>
              <option value="timeout">Time out</option>
              <option value="book_then_timeout">Book, then time out</option>
            </select></label
          >
          <label>Fixed fee (by distance if empty) <input name="fee" type="number" /></label>
          <button>Apply</button>
        </form>
        <ul id="bookings" aria-label="Booked drivers"></ul>
      </section>
    </main>
  </body>
</html>
