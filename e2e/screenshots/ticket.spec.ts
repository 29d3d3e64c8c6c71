import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { printTicket } from '../steps/ticket';

test.use({ restaurantOptions: { content: 'minimal' } });

describeInEachLanguage(() => {
  test('sheet and ticket', async ({ app, restaurant, capture }) => {
    const [firstProduct, secondProduct] = restaurant.products;
    const order = await restaurant.placeReadyOrder({
      paymentStatus: 'pay_at_pickup',
      items: [
        { productId: firstProduct.id, qty: 2, note: 'بدون ثوم، مع 2 صلصة BBQ' },
        { productId: secondProduct.id, qty: 12, note: 'Less sugar <3 & extra hot' },
      ],
    });
    await app.open({ account: restaurant.owner, path: `/orders/${order.id}` });
    await app.getButton(app.t('ticket.title')).click();
    await capture('ticket-sheet');
    const ticketPage = await printTicket(app);
    await app.page.setContent(await ticketPage.content());
    await capture('ticket');
  });
});
