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
      summary: 법주사와 선암사, 대흥사가 개별 건물을 넘어 절 전체로서 사적에 지정되었습니다. 세 절은 아홉 해 뒤 한국의 산지 승원이라는 이름으로 나란히 세계유산에 올랐습니다.
    en:
      title: Three mountain temples become Historic Sites
      summary: Beopjusa, Seonamsa and Daeheungsa were each protected as a whole precinct, beyond their individual halls and pagodas. Nine years later all three joined the World Heritage List among the Buddhist mountain monasteries of Korea.
    ja:
      title: 三つの山寺が史跡に
      summary: 法住寺、仙岩寺、大興寺が、個々の建物にとどまらず境内全体として史跡に指定されました。三寺は九年後、韓国の山地僧院としてそろって世界遺産となりました。
    zh-Hans:
      title: 三座山寺列为史迹
      summary: 法住寺、仙岩寺和大兴寺不再只是单体建筑受保护，而是整座寺院被指定为史迹。九年后，三寺作为韩国山地僧院一同列入世界遗产。
    es:
      title: Tres templos de montaña, Sitios Históricos
      summary: Beopjusa, Seonamsa y Daeheungsa quedaron protegidos como recintos completos, más allá de sus edificios. Nueve años después entraron en el Patrimonio Mundial entre los monasterios de montaña de Corea.
    pt:
      title: Três templos de montanha viram Sítios Históricos
      summary: Beopjusa, Seonamsa e Daeheungsa foram protegidos como conjuntos inteiros, além de seus edifícios. Nove anos depois, entraram no Patrimônio Mundial entre os mosteiros de montanha da Coreia.
    vi:
      title: Ba ngôi chùa núi thành di tích
      summary: Beopjusa, Seonamsa và Daeheungsa được bảo vệ trọn khuôn viên chứ không chỉ từng công trình. Chín năm sau, cả ba thành Di sản Thế giới trong nhóm sơn tự Hàn Quốc.
    th:
      title: สามวัดบนเขาเป็นโบราณสถาน
      summary: พอปจูซา ซอนอัมซา และแทฮึงซาได้รับการคุ้มครองทั้งบริเวณ ไม่ใช่เพียงรายอาคาร เก้าปีต่อมาทั้งสามเป็นมรดกโลกในกลุ่มอารามบนภูเขาของเกาหลี
    id:
      title: Tiga kuil gunung menjadi Situs Bersejarah
      summary: Beopjusa, Seonamsa, dan Daeheungsa dilindungi sebagai kompleks utuh, bukan hanya per bangunan. Sembilan tahun kemudian ketiganya menjadi Warisan Dunia sebagai biara gunung Korea.
