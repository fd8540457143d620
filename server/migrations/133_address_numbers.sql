-- "412 North Hill Street" and "412 n. hill st" are both "412nhill". A space stays between two
-- numbers, so "12/3 George St" is "12 3george" and differs from "123 George St".
CREATE OR REPLACE FUNCTION to_address_key(address_line text) RETURNS text LANGUAGE sql STABLE RETURN
  left(regexp_replace(
    regexp_replace(
      lower(unaccent(address_line)),
      '\m(?:st|street|ave|avenue|rd|road|dr|drive|blvd|boulevard|ln|lane|ct|court|pl|place)\M'
        '|(?<=\m[nesw])(?:orth|ast|outh|est)\M|[[:space:][:punct:]]',
      ' ', 'g'
    ),
    '(?<!\d) | (?! *\d)', '', 'g'
  ), 255);
