- id: 2023-yi-sun-sin-swords-designated
  year: 2023
  calendar: gregorian
  isDesignation: true
  placeIds: [tour-125945]
  source:
    dataset: khs
    reference: '1113403410000'
  texts:
    ko:
      title: 이순신 장검, 국보가 되다
      summary: '1594년에 만든 이순신의 긴 칼 두 자루가 국보로 지정되었습니다. 길이가 2미터에 가깝고 칼날에 장군의 시구가 새겨진 이 칼은 아산 현충사에 보관되어 있습니다.'
    en:
      title: Admiral Yi's swords become a National Treasure
      summary: A pair of long swords made for Yi Sun-sin in 1594 received the country's highest heritage designation. Nearly two metres long and engraved with his own verses, they are kept at Hyeonchungsa Shrine in Asan.
    ja:
      title: 李舜臣の長剣が国宝に
      summary: '1594年に作られた李舜臣の長剣二振りが国宝に指定されました。長さは二メートル近く、刀身に自作の詩句が刻まれ、牙山の顕忠祠に保管されています。'
    zh-Hans:
      title: 李舜臣长剑列为国宝
      summary: '1594年为李舜臣打造的一对长剑被指定为国宝。剑长近两米，刻有他自作的诗句，现藏于牙山显忠祠。'
    es:
      title: Las espadas del almirante Yi, Tesoro Nacional
      summary: Dos largas espadas forjadas para Yi Sun-sin en 1594 fueron declaradas Tesoro Nacional. Miden casi dos metros, llevan grabados sus versos y se guardan en el Santuario Hyeonchungsa, en Asan.
    pt:
      title: As espadas do almirante Yi viram Tesouro Nacional
      summary: Duas longas espadas forjadas para Yi Sun-sin em 1594 foram declaradas Tesouro Nacional. Com quase dois metros e gravadas com seus versos, ficam no Santuário Hyeonchungsa, em Asan.
    vi:
      title: Trường kiếm của Yi Sun-sin thành quốc bảo
      summary: Đôi trường kiếm rèn cho Yi Sun-sin năm 1594 được công nhận là quốc bảo. Dài gần hai mét và khắc thơ của ông, chúng được giữ tại Đền Hyeonchungsa ở Asan.
    th:
      title: ดาบของอีซุนชินเป็นสมบัติชาติ
      summary: ดาบยาวคู่ที่ตีให้อีซุนชินใน ค.ศ. 1594 ได้ขึ้นทะเบียนเป็นสมบัติประจำชาติ ดาบยาวเกือบสองเมตร สลักบทกวีของเขา และเก็บรักษาที่ศาลฮยอนชุงซาในอาซัน
    id:
      title: Pedang Laksamana Yi menjadi Harta Nasional
      summary: Sepasang pedang panjang yang ditempa untuk Yi Sun-sin pada 1594 ditetapkan sebagai Harta Nasional. Panjangnya hampir dua meter, berukir syairnya, dan disimpan di Kuil Hyeonchungsa, Asan.
