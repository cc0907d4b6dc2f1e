CREATE TABLE customs_rules (country_code text NOT NULL);
