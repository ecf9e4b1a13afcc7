CREATE FUNCTION create_wallet() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO wallets (member_id, updated_at) VALUES (NEW.id, NEW.created_at);
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER members_create_wallet
AFTER INSERT ON members
FOR EACH ROW WHEN (NEW.role = 'child') EXECUTE FUNCTION create_wallet();
--> statement-breakpoint
-- Adds the inserted rows to the balance, whose CHECK constraint refuses an overdraft, and to the totals per visit.
CREATE FUNCTION apply_currency_transactions() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  change record;
BEGIN
  FOR change IN
    SELECT member_id, sum(amount) AS amount, max(at) AS at FROM inserted_rows GROUP BY member_id ORDER BY member_id
  LOOP
    UPDATE wallets
    SET balance = balance + change.amount, updated_at = greatest(updated_at, change.at)
    WHERE member_id = change.member_id;
  END LOOP;

  INSERT INTO wallet_visits (member_id, date, earned, spent)
  SELECT member_id, (at AT TIME ZONE 'Europe/Istanbul')::date, sum(greatest(amount, 0)), sum(greatest(-amount, 0))
  FROM inserted_rows
  WHERE category <> 'transfer'
  GROUP BY 1, 2
  ON CONFLICT (member_id, date) DO UPDATE
  SET earned = wallet_visits.earned + excluded.earned, spent = wallet_visits.spent + excluded.spent;

  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER currency_transactions_apply
AFTER INSERT ON currency_transactions
REFERENCING NEW TABLE AS inserted_rows
FOR EACH STATEMENT EXECUTE FUNCTION apply_currency_transactions();
--> statement-breakpoint
CREATE FUNCTION reject_direct_write() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% on % is not allowed: insert a row into currency_transactions instead', TG_OP, TG_TABLE_NAME
    USING ERRCODE = 'integrity_constraint_violation', CONSTRAINT = TG_NAME;
END;
$$;
--> statement-breakpoint
-- pg_trigger_depth() is above 0 inside the triggers above and inside the cascade that deletes a child.
CREATE TRIGGER currency_transactions_append_only
BEFORE UPDATE OR DELETE OR TRUNCATE ON currency_transactions
FOR EACH STATEMENT WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION reject_direct_write();
--> statement-breakpoint
CREATE TRIGGER wallets_read_only
BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON wallets
FOR EACH STATEMENT WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION reject_direct_write();
--> statement-breakpoint
CREATE TRIGGER wallet_visits_read_only
BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON wallet_visits
FOR EACH STATEMENT WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION reject_direct_write();
