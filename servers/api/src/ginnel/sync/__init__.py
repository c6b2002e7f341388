"""The last-write-wins protocol that marks, drinks and crawls share."""
