- id: 1871-clash-at-sondolmok
  year: 1871
  calendar: gregorian
  lunarDate: { year: 1871, month: 4, day: 14 }
  placeIds: [tour-127213]
  source:
    dataset: annals
    reference: wza_10804014_004
  texts:
    ko:
      title: 손돌목의 포성
      summary: 통상을 요구하러 온 미국 군함들이 강화 해협을 거슬러 오르다 손돌목에서 조선 포대와 포격을 주고받으며 신미양요가 시작되었습니다. 열흘 뒤 미군이 광성보를 함락할 때 어재연 장군과 수비군 수백 명이 전사했습니다.
    en:
      title: Gunfire in the Ganghwa Strait
      summary: American warships seeking a trade treaty sailed up the Ganghwa Strait and exchanged fire with Korean batteries at the Sondolmok narrows. Ten days later their troops stormed Gwangseongbo Fort, where General Eo Jae-yeon and hundreds of defenders died.
    ja:
      title: 江華海峡の砲声
      summary: 通商を求めるアメリカの軍艦が江華海峡をさかのぼり、ソンドルモクの瀬戸で朝鮮の砲台と撃ち合いました。10日後、米軍は広城堡を攻め落とし、魚在淵将軍と数百人の守備兵が戦死しました。
    zh-Hans:
      title: 江华海峡的炮声
      summary: 前来要求通商的美国军舰溯江华海峡而上，在孙乭项与朝鲜炮台交火。十天后美军攻陷广城堡，鱼在渊将军和数百名守军阵亡。
    es:
      title: Cañonazos en el estrecho de Ganghwa
      summary: Buques de guerra estadounidenses que buscaban un tratado comercial remontaron el estrecho de Ganghwa y cruzaron fuego con las baterías coreanas en Sondolmok. Diez días después asaltaron el fuerte Gwangseongbo, donde murieron el general Eo Jae-yeon y cientos de defensores.
    pt:
      title: Tiros no estreito de Ganghwa
      summary: Navios de guerra americanos em busca de um tratado comercial subiram o estreito de Ganghwa e trocaram tiros com baterias coreanas em Sondolmok. Dez dias depois, tomaram o forte Gwangseongbo, onde morreram o general Eo Jae-yeon e centenas de defensores.
    vi:
      title: Tiếng pháo ở eo biển Ganghwa
      summary: Tàu chiến Mỹ đến đòi thông thương ngược eo biển Ganghwa và đấu pháo với các pháo đài Joseon tại Sondolmok. Mười ngày sau, quân Mỹ đánh chiếm đồn Gwangseongbo, nơi tướng Eo Jae-yeon và hàng trăm lính phòng thủ tử trận.
    th:
      title: เสียงปืนในช่องแคบคังฮวา
      summary: เรือรบอเมริกันที่มาขอทำสนธิสัญญาการค้าแล่นเข้าช่องแคบคังฮวาและยิงต่อสู้กับป้อมปืนเกาหลีที่ซนดลมก สิบวันต่อมาทหารอเมริกันบุกยึดป้อมควังซองโบ แม่ทัพออแจยอนและทหารรักษาการณ์หลายร้อยนายเสียชีวิต
    id:
      title: Tembakan di Selat Ganghwa
      summary: Kapal perang Amerika yang menuntut perjanjian dagang memasuki Selat Ganghwa dan berbalas tembakan dengan meriam Korea di Sondolmok. Sepuluh hari kemudian mereka menyerbu Benteng Gwangseongbo, tempat Jenderal Eo Jae-yeon dan ratusan prajuritnya gugur.
