- id: 1996-first-busan-film-festival
  year: 1996
  calendar: gregorian
  placeIds: [tour-1957694]
  source:
    dataset: tourapi
    reference: '127488'
  texts:
    ko:
      title: 제1회 부산국제영화제 개막
      summary: 작지만 권위 있는 영화제를 내세운 부산국제영화제가 첫 막을 올렸습니다. 관객이 몰려든 자갈치시장 건너편 남포동 극장가는 영화인들의 손도장이 깔린 광장이 되었습니다.
    en:
      title: The first Busan film festival opens
      summary: Busan launched the international film festival that would grow into one of Asia's most important. The cinema streets of Nampo-dong, across from Jagalchi Market, filled with fans and became a square paved with filmmakers' handprints.
    ja:
      title: 第一回釜山国際映画祭が開幕
      summary: 後にアジア有数となる釜山国際映画祭が初めて開かれました。観客であふれたチャガルチ市場向かいの南浦洞の映画街は、映画人の手形が並ぶ広場になりました。
    zh-Hans:
      title: 首届釜山国际电影节开幕
      summary: 日后跻身亚洲重要影展的釜山国际电影节首次举办。札嘎其市场对面的南浦洞影院街挤满观众，后来成了铺有电影人手印的广场。
    es:
      title: Primer festival de cine de Busan
      summary: Busan estrenó el festival que llegaría a ser uno de los grandes de Asia. La zona de cines de Nampo-dong, frente al mercado Jagalchi, se llenó de público y hoy luce huellas de cineastas.
    pt:
      title: Primeiro festival de cinema de Busan
      summary: Busan estreou o festival que se tornaria um dos maiores da Ásia. A área de cinemas de Nampo-dong, diante do mercado Jagalchi, lotou e virou uma praça com marcas de mãos de cineastas.
    vi:
      title: Liên hoan phim Busan đầu tiên
      summary: Busan khai mạc liên hoan phim về sau thuộc hàng quan trọng nhất châu Á. Phố rạp Nampo-dong đối diện chợ Jagalchi chật kín khán giả và trở thành quảng trường lát dấu tay các nhà làm phim.
    th:
      title: เทศกาลภาพยนตร์ปูซานครั้งแรก
      summary: ปูซานเปิดเทศกาลภาพยนตร์ที่ต่อมาเป็นงานสำคัญของเอเชีย ย่านโรงหนังนัมโพดงตรงข้ามตลาดชากัลชีแน่นไปด้วยผู้ชม และกลายเป็นลานประดับรอยมือคนทำหนัง
    id:
      title: Festival film Busan pertama
      summary: Busan membuka festival film yang kelak menjadi salah satu yang terpenting di Asia. Kawasan bioskop Nampo-dong di seberang Pasar Jagalchi dipadati penonton dan menjadi alun-alun berhias cap tangan sineas.
