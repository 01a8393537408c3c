.chosen {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 6px 0 6px 8px;
  border: 1px solid var(--color-hairline);
  border-radius: var(--radius-row);
  font-size: 0.875rem;
}

.chosen img {
  width: var(--target);
  height: var(--target);
  border-radius: 6px;
  object-fit: cover;
}

.chosen span {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.chosen .button {
  flex: none;
  padding-inline: 12px;
}
