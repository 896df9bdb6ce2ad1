alter table properties add column title_en text, add column description_en text;
