- id: 1720-king-sukjong-buried
  year: 1720
  calendar: gregorian
  lunarDate: { year: 1720, month: 10, day: 21 }
  placeIds: [tour-125552]
  source:
    dataset: annals
    reference: wta_10010021_001
  texts:
    ko:
      title: 숙종, 명릉에 묻히다
      summary: 마흔여섯 해 가까이 나라를 다스린 숙종이 한때 내쳤다가 다시 맞은 인현왕후 곁에 묻혔습니다. 오늘날 서오릉에는 그의 세 왕비와 희빈 장씨가 모두 잠들어 있습니다.
    en:
      title: King Sukjong is buried at Seooreung
      summary: After a reign of almost forty-six years, Sukjong was buried beside Queen Inhyeon, whom he had once deposed and then restored. His two other queens and her famous rival, Lady Jang, now lie in the same woods.
    ja:
      title: 粛宗、明陵に葬られる
      summary: 四十六年近く在位した粛宗が、一度は廃して後に復位させた仁顕王后の隣に葬られました。今の西五陵には、ほかの二人の王妃と、仁顕王后と寵を争った張禧嬪も眠っています。
    zh-Hans:
      title: 肃宗葬入明陵
      summary: 在位近四十六年的肃宗，葬在曾被他废黜又复位的仁显王后身旁。他的另两位王后和曾与仁显王后争宠的张禧嫔如今也都长眠于西五陵。
    es:
      title: Entierro del rey Sukjong en Seooreung
      summary: Tras casi cuarenta y seis años de reinado, Sukjong fue enterrado junto a la reina Inhyeon, a quien depuso y repuso. Sus otras dos reinas y la célebre rival, la dama Jang, yacen en el mismo bosque.
    pt:
      title: O rei Sukjong é sepultado em Seooreung
      summary: Após quase quarenta e seis anos de reinado, Sukjong foi sepultado junto à rainha Inhyeon, que depusera e reconduzira. Suas outras duas rainhas e a célebre rival, a dama Jang, jazem no mesmo bosque.
    vi:
      title: An táng vua Sukjong ở Seooreung
      summary: Sau gần bốn mươi sáu năm trị vì, Sukjong được chôn cạnh vương hậu Inhyeon, người ông từng phế rồi phục vị. Hai vương hậu khác và Hy tần họ Jang, tình địch nổi tiếng của bà, nay cũng nằm trong khu rừng ấy.
    th:
      title: ฝังพระศพพระเจ้าซุกจงที่ซอโอรึง
      summary: หลังครองราชย์เกือบสี่สิบหกปี พระเจ้าซุกจงได้รับการฝังข้างพระมเหสีอินฮยอนที่เคยทรงปลดแล้วคืนตำแหน่ง มเหสีอีกสององค์และพระสนมชังฮีบินผู้เป็นคู่แข่งคนสำคัญของพระนางก็อยู่ในป่าเดียวกัน
    id:
      title: Raja Sukjong dimakamkan di Seooreung
      summary: Setelah hampir empat puluh enam tahun bertakhta, Sukjong dimakamkan di sisi Ratu Inhyeon yang pernah ia copot lalu pulihkan. Dua ratu lainnya dan Selir Jang, saingannya yang termasyhur, kini terbaring di hutan yang sama.
