ALTER TABLE users
  ADD COLUMN show_quiz_answers boolean NOT NULL DEFAULT false,
  -- When a completed quiz was recently changed. Not NULL once a completed quiz has been replaced,
  -- so that clearing an answer does not make the next completion count as the first.
  ADD COLUMN quiz_change_times timestamptz[];
