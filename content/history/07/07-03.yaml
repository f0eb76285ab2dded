- id: 539-silla-royal-visit-to-cheonjeon-ri
  year: 539
  calendar: lunar
  placeIds: [tour-128191]
  source:
    dataset: web
    reference: https://www.usjournal.kr/news/newsview.php?ncode=179513571233608
  texts:
    ko:
      title: 신라 왕족, 추억의 바위를 찾다
      summary: 남편을 여읜 신라의 왕족 여인이 어린 아들을 데리고, 남편이 열네 해 전 글을 새긴 골짜기를 찾았습니다. 그날의 사연은 울주 천전리 바위에 먼저 새긴 글과 나란히 남아 있습니다.
    en:
      title: A Silla widow visits a carved rock
      summary: A widowed Silla princess brought her young son to the valley where her husband had left an inscription fourteen years earlier. The record of her visit survives beside his on the Cheonjeon-ri rock in Ulju.
    ja:
      title: 新羅の王族、思い出の岩を訪ねる
      summary: 夫を亡くした新羅の王族の女性が、幼い息子を連れ、十四年前に夫が文字を刻んだ谷を訪れました。その日の記録は、蔚州川前里の岩に先の銘文と並んで残っています。
    zh-Hans:
      title: 新罗王族重访刻石
      summary: 一位丧夫的新罗王族女子带着幼子，来到丈夫十四年前留下题刻的山谷。这次到访的记录至今与原题刻并排留在蔚州川前里的岩壁上。
    es:
      title: Una viuda de Silla visita una roca grabada
      summary: Una princesa viuda de Silla llevó a su hijo pequeño al valle donde su esposo había dejado una inscripción catorce años antes. El relato de su visita perdura junto a ella en la roca de Cheonjeon-ri, en Ulju.
    pt:
      title: Uma viúva de Silla visita uma rocha gravada
      summary: Uma princesa viúva de Silla levou o filho pequeno ao vale onde o marido deixara uma inscrição catorze anos antes. O registro da visita permanece ao lado dela na rocha de Cheonjeon-ri, em Ulju.
    vi:
      title: Vương nữ Silla thăm vách đá kỷ niệm
      summary: Một vương nữ Silla góa chồng đưa con trai nhỏ tới thung lũng nơi chồng bà khắc chữ mười bốn năm trước. Lời ghi chuyến thăm vẫn nằm cạnh bài khắc cũ trên vách đá Cheonjeon-ri ở Ulju.
    th:
      title: เจ้าหญิงชิลลาเยือนผาจารึก
      summary: เจ้าหญิงม่ายแห่งชิลลาพาโอรสน้อยมายังหุบเขาที่พระสวามีเคยสลักข้อความไว้เมื่อสิบสี่ปีก่อน บันทึกการมาเยือนยังอยู่เคียงจารึกเดิมบนผาหินชอนจอนรีในอุลจู
    id:
      title: Janda Silla mengunjungi batu berukir
      summary: Seorang putri Silla yang menjanda membawa putranya yang masih kecil ke lembah tempat suaminya meninggalkan prasasti empat belas tahun sebelumnya. Catatan kunjungan itu masih ada di sampingnya pada batu Cheonjeon-ri di Ulju.
