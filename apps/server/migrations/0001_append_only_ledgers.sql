CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;
--> statement-breakpoint
-- Who made an entry, and its note, may still be erased when an account is deleted.
CREATE TRIGGER append_only BEFORE DELETE OR UPDATE OF card_id, amount, kind, hold_id, created_at ON bonus_txns
  FOR EACH ROW EXECUTE FUNCTION refuse_ledger_change();
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE DELETE OR UPDATE ON gift_card_txns
  FOR EACH ROW EXECUTE FUNCTION refuse_ledger_change();
