export const ChatContainer = () => null;
