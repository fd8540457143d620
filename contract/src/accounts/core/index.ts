// The part of accounts that needs no phone number metadata, for the app's first script.
export { codeRules } from '../credentials';
export { emailSchema } from '../email';
export { profileEndpoints } from '../profile-endpoints';
export { quizTopics, type Quiz, type QuizTopicKey } from '../quiz';
export { accountRefusals } from '../refusals';
export { userSchema, type ProfilePatch, type User } from '../user';
