.neutral {
  --tone: var(--on-surface-variant);
  --tone-container: var(--surface-variant);
}
.success {
  --tone: var(--success);
  --tone-container: var(--success-container);
}
.warning {
  --tone: var(--warning);
  --tone-container: var(--warning-container);
}
.error {
  --tone: var(--error);
  --tone-container: var(--error-container);
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.tab {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 22px;
  background: none;
  color: var(--on-header-variant);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

.tab:hover {
  color: var(--on-header);
}
.tab[aria-current] {
  background: #ffffff1f;
  color: var(--on-header);
}

.count {
  min-width: 22px;
  padding: 1px 6px;
  border-radius: 11px;
  background: var(--accent);
  color: var(--header);
  font-size: 0.8125rem;
  text-align: center;
}

.session {
  display: flex;
  align-items: center;
  margin-left: auto;
  color: var(--on-header-variant);
  font-size: 0.8125rem;
}
.session .tab {
  color: var(--on-header);
}

.back {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  margin-left: -12px;
  border-radius: 50%;
  color: inherit;
}
.back:hover {
  background: #ffffff1f;
}
.back:focus-visible {
  outline-color: var(--accent);
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 6fr) minmax(0, 5fr);
  align-items: start;
  gap: 12px;
}
.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  color: inherit;
  text-decoration: none;
}
.row-text {
  flex: 1;
  min-width: 0;
}
.row > .icon {
  color: var(--on-surface-variant);
}

.list {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
  padding: 0;
  color: inherit;
  list-style: none;
}
.list > li + li {
  padding-top: 14px;
  border-top: 1px solid var(--outline);
}

.case {
  color: inherit;
  text-decoration: none;
}
.case:hover {
  box-shadow: 0 0 0 2px var(--primary);
}
.case .item {
  margin-left: 56px;
}
.case .photo {
  width: 96px;
  height: 96px;
  border-radius: 16px;
  object-fit: cover;
}
.case .text {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.chip {
  padding: 4px 12px;
  border-radius: 14px;
  background: var(--tone-container);
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

.item {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  justify-items: start;
  gap: 8px;
}
.photo {
  width: 100%;
  max-height: 340px;
  object-fit: contain;
  border-radius: 22px;
  background: var(--surface-variant);
}
.bubble {
  max-width: 100%;
  padding: 10px 16px;
  border-radius: 20px;
  background: var(--surface-variant);
}
.text {
  overflow: clip;
  white-space: pre-wrap;
}

.facts {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 8px 20px;
}
.facts dt {
  color: var(--on-surface-variant);
  white-space: nowrap;
}
.decision .button {
  flex: none;
  min-width: 116px;
}

.banner {
  padding: 14px 20px;
  border-radius: 24px;
  background: var(--tone-container);
  color: var(--tone);
  font-weight: 600;
}
.banner > .icon {
  color: inherit;
}
.pages {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 12px;
}
.card.empty {
  padding: 48px 20px;
}

.field {
  display: grid;
  gap: 6px;
}

.field input {
  width: 100%;
  min-height: 52px;
  padding: 0 20px;
  border: 0;
  border-radius: 26px;
  background: var(--surface-variant);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}

.field input[aria-invalid] {
  box-shadow: 0 0 0 2px var(--error);
}
.field-error {
  color: var(--error);
  font-size: 0.8125rem;
}

@media (width < 1000px) {
  .session span {
    display: none;
  }
}

@media (width < 780px) {
  .header-content {
    column-gap: 8px;
    padding-inline: 16px;
  }
  .tabs {
    order: 1;
    width: 100%;
    gap: 0;
  }
  .tabs .tab {
    flex: auto;
    padding: 0 6px;
    font-size: 0.8125rem;
  }
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (width < 540px) {
  .summary,
  .decision {
    flex-wrap: wrap;
  }
  .summary .chips {
    order: 1;
    width: 100%;
  }
  .decision .button {
    width: 100%;
  }
  .case .item {
    margin-left: 0;
  }
}
