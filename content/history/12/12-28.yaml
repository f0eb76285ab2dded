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
      summary: Betrayed by a former comrade, Jeon Bong-jun was seized in Sunchang while trying to rally his defeated Donghak army. A shrine honours him at Hwangtohyeon in Jeongeup, where the peasants had won their first victory that spring.
    ja:
      title: 全琫準が捕らえられる
      summary: 敗れた東学農民軍の再起を図っていた全琫準が、かつての同志の密告により淳昌で捕らえられました。その春に農民軍が初勝利を挙げた井邑の黄土峴に、彼を祀る祠堂があります。
    zh-Hans:
      title: 全琫准被捕
      summary: 东学农民军领袖全琫准兵败后图谋再起，因旧日同伴告密在淳昌被捕。当年春天农民军首胜之地井邑黄土岘建有纪念他的祠堂。
    es:
      title: Capturan a Jeon Bong-jun
      summary: Delatado por un antiguo compañero, Jeon Bong-jun fue apresado en Sunchang cuando intentaba reagrupar su derrotado ejército Donghak. Lo honra un santuario en Hwangtohyeon, en Jeongeup, donde los campesinos habían logrado su primera victoria esa primavera.
    pt:
      title: Jeon Bong-jun é capturado
      summary: Delatado por um antigo companheiro, Jeon Bong-jun foi preso em Sunchang quando tentava reagrupar seu derrotado exército Donghak. Um santuário o homenageia em Hwangtohyeon, em Jeongeup, onde os camponeses tiveram a primeira vitória naquela primavera.
    vi:
      title: Jeon Bong-jun bị bắt
      summary: Bị đồng đội cũ tố giác, Jeon Bong-jun bị bắt ở Sunchang khi đang tìm cách tập hợp lại nghĩa quân Đông học vừa thất trận. Đền thờ ông nằm tại Hwangtohyeon ở Jeongeup, nơi nông dân thắng trận đầu vào mùa xuân năm ấy.
    th:
      title: ชอนบงจุนถูกจับ
      summary: ขณะพยายามรวบรวมกองทัพทงฮักที่พ่ายศึก ชอนบงจุนถูกจับที่ซุนชังเพราะสหายเก่าหักหลัง มีศาลรำลึกถึงเขาที่ฮวังโทฮยอนในชองอึบ ซึ่งชาวนาได้ชัยครั้งแรกในฤดูใบไม้ผลิปีนั้น
    id:
      title: Jeon Bong-jun ditangkap
      summary: Dikhianati bekas rekannya, Jeon Bong-jun ditangkap di Sunchang saat berusaha menghimpun kembali pasukan Donghak yang kalah. Sebuah kuil menghormatinya di Hwangtohyeon, Jeongeup, tempat para petani meraih kemenangan pertama pada musim semi itu.
