import { createAction, createSlice } from "@reduxjs/toolkit";

/** Removes everything that belongs to the account. The root reducer handles it. */
export const accountCleared = createAction("auth/accountCleared");

export const authSlice = createSlice({
  name: "auth",
  // `user` outlives an expired session, to tell whose cache and outbox the phone holds.
  initialState: { user: null, isSignedIn: false },
  reducers: {
    signedIn: (_, { payload: user }) => ({ user, isSignedIn: true }),
    sessionExpired(state) {
      state.isSignedIn = false;
    },
  },
  selectors: {
    selectUser: (state) => state.user,
    selectIsSignedIn: (state) => state.isSignedIn,
  },
});

export const { signedIn, sessionExpired } = authSlice.actions;
export const { selectUser, selectIsSignedIn } = authSlice.selectors;
