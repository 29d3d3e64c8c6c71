export const auth = {
  switchLanguage: 'Switch language to {{language}}',
  welcome: {
    title: 'Every pickup order, in hand',
    detail: 'Take orders as they arrive, keep the kitchen moving and hand each bag to the right customer.',
    liveOrders: 'Live orders for every branch',
    verifiedPickup: 'Pickup confirmed by QR code or PIN',
  },
  signIn: 'Sign in',
  email: 'E-mail',
  password: 'Password',
  emailInvalid: 'Enter an e-mail address, like name@example.com',
  passwordRequired: 'Enter your password',
  sessionExpired: { title: 'You were signed out', detail: 'Your session has ended. Sign in again to continue.' },
  noWorkspace: {
    title: 'No restaurant yet',
    detail: 'This account does not belong to a restaurant. Ask the owner to add you.',
  },
};
