- id: 1702-queen-inhyeon-buried
  year: 1702
  calendar: gregorian
  lunarDate: { year: 1701, month: 12, day: 9 }
  placeIds: [tour-125552]
  source:
    dataset: annals
    reference: wsa_12712009_001
  texts:
    ko:
      title: 인현왕후, 명릉에 묻히다
      summary: 당쟁 속에 폐위되었다가 5년 만에 복위한 인현왕후가 명릉에 묻혔습니다. 서오릉에는 남편 숙종이 그 곁에 잠들어 있고, 맞수였던 희빈 장씨의 묘도 멀지 않은 곳에 있습니다.
    en:
      title: Queen Inhyeon is buried
      summary: Queen Inhyeon, deposed in a factional struggle and restored five years later, was laid to rest at Myeongneung. At the Seooreung Royal Tombs her husband King Sukjong lies beside her, and the grave of her rival, Lady Jang, is not far away.
    ja:
      title: 仁顕王后を明陵に埋葬
      summary: 党争のなかで廃位され、5年後に復位した仁顕王后が明陵に葬られました。西五陵では夫の粛宗がその隣に眠り、ライバルだった張禧嬪の墓も近くにあります。
    zh-Hans:
      title: 仁显王后葬于明陵
      summary: 在党争中被废、五年后复位的仁显王后安葬于明陵。在西五陵，丈夫肃宗长眠在她身旁，对手张禧嫔的墓也相距不远。
    es:
      title: Entierro de la reina Inhyeon
      summary: La reina Inhyeon, depuesta en una lucha de facciones y restituida cinco años después, fue sepultada en Myeongneung. En las Tumbas Reales de Seooreung yace a su lado su esposo, el rey Sukjong, y no lejos está su rival, la dama Jang.
    pt:
      title: Sepultamento da rainha Inhyeon
      summary: A rainha Inhyeon, deposta numa disputa de facções e restituída cinco anos depois, foi sepultada em Myeongneung. Nas Tumbas Reais de Seooreung, o marido, rei Sukjong, repousa a seu lado, e o túmulo da rival, a dama Jang, fica perto.
    vi:
      title: An táng Vương hậu Inhyeon
      summary: Vương hậu Inhyeon, người bị phế trong cuộc tranh chấp bè phái rồi phục vị sau năm năm, được an táng tại Myeongneung. Ở khu lăng Seooreung, chồng bà là vua Sukjong nằm bên cạnh, còn mộ tình địch Hy tần họ Jang cũng không xa.
    th:
      title: พิธีฝังพระศพพระมเหสีอินฮยอน
      summary: พระมเหสีอินฮยอนผู้ถูกปลดท่ามกลางความขัดแย้งของขุนนางและได้คืนตำแหน่งในห้าปีต่อมา ได้รับการฝังพระศพที่มยองนึง ที่สุสานหลวงซอโอรึง พระเจ้าซุกจงผู้เป็นพระสวามีบรรทมอยู่เคียงข้าง และสุสานของพระสนมชางฮีบินคู่ปรับก็อยู่ไม่ไกล
    id:
      title: Ratu Inhyeon dimakamkan
      summary: Ratu Inhyeon, yang dilengserkan dalam pertikaian faksi dan dipulihkan lima tahun kemudian, dimakamkan di Myeongneung. Di Makam Kerajaan Seooreung, suaminya, Raja Sukjong, terbaring di sisinya, dan makam saingannya, Selir Jang, tidak jauh dari sana.
