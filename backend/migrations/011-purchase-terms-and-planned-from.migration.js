export const sql = `
  ALTER TABLE trips ADD planned_from date;
  ALTER TABLE expenses ADD sim_terms jsonb;

  -- The app sends the terms that its visitor saw. A write that only names an offer gets that offer's present terms.
  CREATE FUNCTION fill_sim_terms() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    IF NEW.sim_terms IS NULL OR (NEW.sim_terms = OLD.sim_terms AND NEW.sim_offer_id IS DISTINCT FROM OLD.sim_offer_id) THEN
      SELECT to_jsonb(terms) INTO NEW.sim_terms
      FROM (SELECT operator, kind, name, data_gb, validity_days FROM sim_offers WHERE id = NEW.sim_offer_id) terms;
    END IF;
    RETURN NEW;
  END $$;
  CREATE TRIGGER fill_sim_terms BEFORE INSERT OR UPDATE ON expenses FOR EACH ROW EXECUTE FUNCTION fill_sim_terms();

  -- Sets off the trigger for the purchases already made.
  UPDATE expenses SET sim_terms = NULL WHERE sim_offer_id IS NOT NULL;
`;
