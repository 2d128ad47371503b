-- Equals BUNDLED_RATE in domain/src/allowance/rates.ts.
INSERT INTO "rates" ("id", "valid_from", "per_km_nok", "passenger_per_km_nok", "trailer_per_km_nok", "forest_road_per_km_nok", "tax_free_per_km_nok", "tax_free_passenger_per_km_nok")
VALUES ('7d0c1f0e-4448-4a00-8000-000000000001', '2023-01-01', 4.48, 1, 1, 1, 3.5, 1);
