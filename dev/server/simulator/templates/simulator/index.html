<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tafaddal customer simulator</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/simulator/static/simulator.css" />
    <script type="module" src="/simulator/static/simulator.js"></script>
  </head>
  <body>
    {{ config|json_script:"config" }}
    <header>
      <div>
        <h1>Customer simulator</h1>
        <p>Order as a Tafaddal customer, then handle the order in the partner app.</p>
      </div>
      <div class="field">
        <label for="branch">Branch</label>
        <select id="branch"></select>
      </div>
      <button id="place-random" type="button" class="secondary">Place a random order</button>
    </header>

    <main>
      <section id="menu" aria-label="Menu">
        <p class="empty">No restaurant is active. Run “manage.py seed_demo” and reload.</p>
      </section>

      <form id="checkout" class="card" aria-labelledby="checkout-title">
        <h2 id="checkout-title">Your order</h2>
        <ul id="cart" aria-label="Items in your order"></ul>
        <p class="empty">Choose something from the menu.</p>
        <div class="field">
          <label for="first-name">First name</label>
          <input id="first-name" name="firstName" value="Maryam" dir="auto" required />
        </div>
        <div class="field">
          <label for="pickup-time">Pickup time</label>
          <select id="pickup-time" name="pickupMinutes">
            <option value="">As soon as possible</option>
            <option value="30">In 30 minutes</option>
            <option value="60">In 1 hour</option>
            <option value="180">In 3 hours</option>
            <option value="600">In 10 hours</option>
          </select>
        </div>
        <div class="field">
          <label for="payment">Payment</label>
          <select id="payment" name="paymentStatus">
            <option value="paid">Paid online</option>
            <option value="pay_at_pickup">Pay at pickup</option>
          </select>
        </div>
        <button id="place">Place order</button>
      </form>

      <section id="placed" aria-labelledby="placed-title">
        <p id="error" role="alert" hidden></p>
        <h2 id="placed-title">Placed orders</h2>
        <div id="orders"></div>
        <p class="empty">Each order appears here with its PIN and QR code.</p>
      </section>
    </main>

    <dialog aria-labelledby="item-title">
      <form id="item" method="dialog">
        <h2 id="item-title" dir="auto"></h2>
        <p id="item-description" class="detail" dir="auto"></p>
        <div id="item-groups"></div>
        <div class="field">
          <label for="quantity">Quantity</label>
          <input id="quantity" name="qty" type="number" min="1" value="1" required />
        </div>
        <div class="field">
          <label for="note">Note</label>
          <input id="note" name="note" dir="auto" />
        </div>
        <div class="actions">
          <button id="close-item" type="button" class="secondary">Close</button>
          <button>Add to order</button>
        </div>
      </form>
    </dialog>

    <template id="order-template">
      <article class="card">
        <div class="order-heading">
          <h3></h3>
          <output class="status" aria-label="Status"></output>
        </div>
        <p class="detail"><bdi data-field="name"></bdi> · <span data-field="summary"></span></p>
        <p data-field="reason" class="detail" dir="auto"></p>
        <div class="codes">
          <img width="148" height="148" alt="Pickup QR code" />
          <label>Pickup PIN <output class="pin"></output></label>
        </div>
        <div class="actions">
          <button data-action="copy" type="button" class="secondary">Copy QR payload</button>
          <button data-action="cancel" type="button" class="secondary">Cancel order</button>
        </div>
        <details>
          <summary>Payload text</summary>
          <code></code>
        </details>
      </article>
    </template>
  </body>
</html>
