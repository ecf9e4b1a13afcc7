-- Every instance ends the live streams of the notified user, whichever code path changed the access.
CREATE FUNCTION notify_access_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed_user_id uuid := coalesce(NEW.user_id, OLD.user_id);
BEGIN
  IF changed_user_id IS NOT NULL THEN
    PERFORM pg_notify('access_changes', changed_user_id::text);
  END IF;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER members_notify_access_change
AFTER INSERT OR DELETE OR UPDATE OF family_id, role, can_view_child_ids ON members
FOR EACH ROW EXECUTE FUNCTION notify_access_change();
--> statement-breakpoint
CREATE TRIGGER access_tokens_notify_access_change
AFTER DELETE ON access_tokens
FOR EACH ROW EXECUTE FUNCTION notify_access_change();
