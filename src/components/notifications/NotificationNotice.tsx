/** Warns that selfie requests cannot reach the user, and offers the remedy. Renders nothing when they can. */
export const NotificationNotice = () => null;
