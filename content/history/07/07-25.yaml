- id: 1849-death-of-king-heonjong
  year: 1849
  calendar: gregorian
  lunarDate: { year: 1849, month: 6, day: 6 }
  placeIds: [tour-127642, tour-125545]
  source:
    dataset: annals
    reference: wxa_11506006_009
  texts:
    ko:
      title: 헌종, 창덕궁에서 승하하다
      summary: 서화를 사랑해 낙선재를 지은 헌종이 후사 없이 스물한 살에 창덕궁에서 세상을 떠났습니다. 동구릉에 있는 그의 능은 조선 왕릉 가운데 유일하게 봉분 셋이 나란합니다.
    en:
      title: King Heonjong dies at twenty-one
      summary: Heonjong, the art-loving king who built the Nakseonjae residence, died at Changdeokgung Palace without an heir. His grave at Donggureung is the only Joseon royal tomb with three mounds in a row.
    ja:
      title: 憲宗、二十一歳で死去
      summary: 書画を愛して楽善斎を建てた憲宗が、世継ぎのないまま昌徳宮で亡くなりました。東九陵にある陵は、朝鮮王陵で唯一、三つの墳丘が並んでいます。
    zh-Hans:
      title: 宪宗二十一岁去世
      summary: 喜爱书画、修建了乐善斋的宪宗在昌德宫去世，没有留下子嗣。他在东九陵的陵寝是朝鲜王陵中唯一三坟并列的一座。
    es:
      title: El rey Heonjong muere a los veintiún años
      summary: Heonjong, el rey amante del arte que construyó Nakseonjae, murió sin heredero en el Palacio Changdeokgung. Su sepultura en Donggureung es la única tumba real de Joseon con tres túmulos en fila.
    pt:
      title: O rei Heonjong morre aos vinte e um anos
      summary: Heonjong, o rei amante das artes que construiu Nakseonjae, morreu sem herdeiro no Palácio Changdeokgung. Sua sepultura em Donggureung é o único túmulo real de Joseon com três montes enfileirados.
    vi:
      title: Vua Heonjong mất ở tuổi hai mươi mốt
      summary: Heonjong, vị vua yêu thư họa đã xây Nakseonjae, mất tại Cung điện Changdeokgung mà không có người nối dõi. Lăng ông ở Donggureung là lăng Joseon duy nhất có ba nấm mộ thẳng hàng.
    th:
      title: พระเจ้าฮอนจงสวรรคตในวัยยี่สิบเอ็ด
      summary: พระเจ้าฮอนจงผู้รักศิลปะและสร้างตำหนักนักซอนแจ สวรรคตที่พระราชวังชังด็อกกุงโดยไร้รัชทายาท สุสานของพระองค์ที่ทงกูรึงเป็นสุสานหลวงโชซอนแห่งเดียวที่มีสามเนินเรียงกัน
    id:
      title: Raja Heonjong wafat pada usia dua puluh satu
      summary: Heonjong, raja pencinta seni yang membangun Nakseonjae, wafat tanpa pewaris di Istana Changdeokgung. Makamnya di Donggureung adalah satu-satunya makam raja Joseon dengan tiga gundukan berjajar.
