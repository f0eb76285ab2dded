- id: 2009-mountain-temples-designated
  year: 2009
  calendar: gregorian
  isDesignation: true
  placeIds: [tour-125906, tour-126369, tour-126373]
  source:
    dataset: khs
    reference: '1333305030000'
  texts:
    ko:
      title: 세 산사, 사적이 되다
      summary: 주변 경관과 묶여 보호되던 법주사와 선암사, 대흥사가 각각 사적으로 다시 지정되었습니다. 세 절은 아홉 해 뒤 한국의 산지 승원이라는 이름으로 나란히 세계유산에 올랐습니다.
    en:
      title: Three mountain temples become Historic Sites
      summary: Beopjusa, Seonamsa and Daeheungsa, until then protected together with the surrounding scenery, were each redesignated as a Historic Site. Nine years later all three joined the World Heritage List among the Buddhist mountain monasteries of Korea.
    ja:
      title: 三つの山寺が史跡に
      summary: 周囲の景観と一体で保護されてきた法住寺、仙岩寺、大興寺が、それぞれ史跡に指定し直されました。三寺は九年後、韓国の山地僧院としてそろって世界遺産となりました。
    zh-Hans:
      title: 三座山寺列为史迹
      summary: 法住寺、仙岩寺和大兴寺此前与周边景观一并受到保护，这一天分别被重新指定为史迹。九年后，三寺作为韩国山地僧院一同列入世界遗产。
    es:
      title: Tres templos de montaña, Sitios Históricos
      summary: Beopjusa, Seonamsa y Daeheungsa, hasta entonces protegidos junto con su paisaje, fueron reclasificados como Sitios Históricos. Nueve años después entraron en el Patrimonio Mundial entre los monasterios de montaña de Corea.
    pt:
      title: Três templos de montanha viram Sítios Históricos
      summary: Beopjusa, Seonamsa e Daeheungsa, até então protegidos junto com a paisagem ao redor, foram reclassificados como Sítios Históricos. Nove anos depois, entraram no Patrimônio Mundial entre os mosteiros de montanha da Coreia.
    vi:
      title: Ba ngôi chùa núi thành di tích
      summary: Beopjusa, Seonamsa và Daeheungsa, vốn được bảo vệ chung với cảnh quan xung quanh, được xếp hạng lại thành các Di tích Lịch sử. Chín năm sau, cả ba thành Di sản Thế giới trong nhóm sơn tự Hàn Quốc.
    th:
      title: สามวัดบนเขาเป็นโบราณสถาน
      summary: พอปจูซา ซอนอัมซา และแทฮึงซาซึ่งเดิมได้รับการคุ้มครองรวมกับทิวทัศน์โดยรอบ ได้รับการขึ้นทะเบียนใหม่เป็นโบราณสถาน เก้าปีต่อมาทั้งสามเป็นมรดกโลกในกลุ่มอารามบนภูเขาของเกาหลี
    id:
      title: Tiga kuil gunung menjadi Situs Bersejarah
      summary: Beopjusa, Seonamsa, dan Daeheungsa, yang semula dilindungi bersama bentang alam sekitarnya, ditetapkan ulang sebagai Situs Bersejarah. Sembilan tahun kemudian ketiganya menjadi Warisan Dunia sebagai biara gunung Korea.
