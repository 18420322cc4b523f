-- One row for each town that a postcode covers. The "C" collation makes the import's indexing faster.
CREATE TABLE postcodes (
    postcode text COLLATE "C" NOT NULL,
    municipality_code text COLLATE "C" NOT NULL,
    prefecture text NOT NULL,
    city text NOT NULL,
    town text NOT NULL,
    is_business boolean NOT NULL
);
CREATE INDEX ON postcodes (postcode);
CREATE INDEX ON postcodes (municipality_code);

-- Either a whole municipality, or a range of postcodes within a mainland municipality.
CREATE TABLE remote_islands (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    municipality_code text COLLATE "C" CONSTRAINT remote_islands_municipality_key UNIQUE,
    first_postcode text COLLATE "C",
    last_postcode text COLLATE "C",
    CONSTRAINT remote_islands_range_key UNIQUE (first_postcode, last_postcode),
    CONSTRAINT remote_islands_range_is_ordered CHECK (first_postcode <= last_postcode),
    CONSTRAINT remote_islands_have_one_kind CHECK (
        num_nulls(first_postcode, last_postcode) = CASE WHEN municipality_code IS NULL THEN 0 ELSE 2 END
    )
);

CREATE VIEW postcode_candidates AS
SELECT postcode, prefecture, city, town, NOT EXISTS (
    SELECT FROM remote_islands
    WHERE remote_islands.municipality_code = postcodes.municipality_code
        OR postcode BETWEEN first_postcode AND last_postcode
) AS is_deliverable
FROM postcodes;

-- The selection is model-labelled and incomplete for small islands. The codes are Japan Post's.
INSERT INTO remote_islands (municipality_code)
SELECT unnest(ARRAY[
    '01367', '01517', '01518', '01519', '13361', '13362', '13363', '13364', '13381', '13382',
    '13401', '13402', '13421', '15224', '15586', '32525', '32526', '32527', '32528', '34431',
    '37322', '37324', '37364', '38356', '42209', '42210', '42211', '42383', '42411', '44322',
    '46213', '46222', '46303', '46304', '46501', '46502', '46505', '46523', '46524', '46525',
    '46527', '46529', '46530', '46531', '46532', '46533', '46534', '46535', '47207', '47214',
    '47315', '47353', '47354', '47355', '47356', '47357', '47358', '47359', '47360', '47361',
    '47375', '47381', '47382'
]);

INSERT INTO remote_islands (first_postcode, last_postcode)
VALUES
    ('0783871', '0783871'), ('0783951', '0783955'), ('9980281', '9980281'), ('9860023', '9860023'),
    ('9862525', '9862526'), ('9850191', '9850195'), ('4130004', '4130004'), ('4703504', '4703505'),
    ('4440416', '4440416'), ('5170001', '5170005'), ('5230801', '5230801'), ('6720101', '6720103'),
    ('6560961', '6560961'), ('7390501', '7390599'), ('7580701', '7580701'), ('8961101', '8961696'),
    ('8574811', '8574816'), ('8574901', '8574904'), ('9011501', '9011501'), ('9042317', '9042317');
