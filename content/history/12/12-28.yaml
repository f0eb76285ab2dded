- id: 1894-jeon-bong-jun-captured
  year: 1894
  calendar: gregorian
  lunarDate: { year: 1894, month: 12, day: 2 }
  placeIds: [tour-126380]
  source:
    dataset: kowiki-article
    reference: 동학 농민 혁명
  texts:
    ko:
      title: 녹두장군 전봉준, 붙잡히다
      summary: 우금치에서 패한 뒤 재기를 꾀하던 동학 농민군의 지도자 전봉준이 옛 동지의 밀고로 순창에서 붙잡혔습니다. 그해 봄 농민군이 첫 승리를 거둔 정읍 황토현에 그를 기리는 사당이 있습니다.
    en:
      title: Peasant leader Jeon Bong-jun is captured
      summary: Betrayed by a former comrade, Jeon Bong-jun was seized in Sunchang while trying to rally his defeated Donghak army. A shrine honors him at Hwangtohyeon in Jeongeup, where the peasants had won their first victory that spring.
    ja:
      title: 全琫準が捕らえられる
      summary: 敗れた東学農民軍の再起を図っていた全琫準が、かつての同志の密告により淳昌で捕らえられました。その春に農民軍が初勝利を挙げた井邑の黄土峴に、彼を祀る祠堂があります。
    zh-Hans:
      title: 全琫准被捕
      summary: 东学农民军领袖全琫准兵败后图谋再起，因旧日同伴告密在淳昌被捕。当年春天农民军首胜之地井邑黄土岘建有纪念他的祠堂。
    es:
      title: Capturan a Jeon Bong-jun
      summary: Delatado por un antiguo compañero, el líder del derrotado ejército campesino Donghak fue apresado en Sunchang. Lo honra un santuario en Hwangtohyeon, lugar de su primera victoria esa primavera.
    pt:
      title: Jeon Bong-jun é capturado
      summary: Delatado por um antigo companheiro, o líder do derrotado exército camponês Donghak foi preso em Sunchang. Um santuário o homenageia em Hwangtohyeon, local de sua primeira vitória naquela primavera.
    vi:
      title: Jeon Bong-jun bị bắt
      summary: Bị đồng đội cũ tố giác, thủ lĩnh nghĩa quân Đông học vừa thất trận bị bắt ở Sunchang. Đền thờ ông nằm tại Hwangtohyeon, nơi nông dân thắng trận đầu vào mùa xuân năm ấy.
    th:
      title: ชอนบงจุนถูกจับ
      summary: ผู้นำกองทัพชาวนาทงฮักที่พ่ายศึกถูกจับที่ซุนชังเพราะสหายเก่าหักหลัง มีศาลรำลึกถึงเขาที่ฮวังโทฮยอน ซึ่งชาวนาได้ชัยครั้งแรกในฤดูใบไม้ผลิปีนั้น
    id:
      title: Jeon Bong-jun ditangkap
      summary: Dikhianati bekas rekannya, pemimpin pasukan petani Donghak yang kalah itu ditangkap di Sunchang. Kuil di Hwangtohyeon, lokasi kemenangan pertamanya pada musim semi itu, menghormatinya.
