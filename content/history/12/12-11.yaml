- id: 2008-bunhwangsa-gate-found
  year: 2008
  calendar: gregorian
  placeIds: [tour-317503]
  source:
    dataset: kowiki-article
    reference: 분황사
  texts:
    ko:
      title: 분황사의 중문 터를 찾다
      summary: 발굴단이 경주 분황사 석탑에서 남쪽으로 약 30미터 떨어진 곳에서 옛 중문 터를 확인했다고 밝혔습니다. 선덕여왕 때 세운 이 절이 지금보다 훨씬 컸음을 보여 주는 발견입니다.
    en:
      title: Bunhwangsa's lost gate is found
      summary: Archaeologists reported the foundations of a middle gate about thirty metres south of the stone pagoda at Bunhwangsa in Gyeongju. The find showed how much larger Queen Seondeok's seventh-century temple was than today's small compound.
    ja:
      title: 芬皇寺の中門跡を確認
      summary: 調査団が、慶州の芬皇寺の石塔から南へ約三十メートルの地点で中門の跡を確認したと発表しました。7世紀の善徳女王の時代の寺が、今よりはるかに大きかったことを示す発見です。
    zh-Hans:
      title: 发现芬皇寺中门遗址
      summary: 考古人员宣布，在庆州芬皇寺石塔以南约三十米处找到了中门遗址。这说明7世纪善德女王时代的寺院远比今天宏大。
    es:
      title: Hallan la puerta perdida de Bunhwangsa
      summary: Los arqueólogos anunciaron el hallazgo de los cimientos de una puerta central unos treinta metros al sur de la pagoda de piedra de Bunhwangsa, en Gyeongju. Se vio así que el templo de la reina Seondeok, del siglo séptimo, era mucho mayor que el pequeño recinto actual.
    pt:
      title: Acham o portão perdido de Bunhwangsa
      summary: Arqueólogos anunciaram ter achado as fundações de um portão central cerca de trinta metros ao sul do pagode de pedra de Bunhwangsa, em Gyeongju. A descoberta mostrou que o templo da rainha Seondeok, do século sétimo, era muito maior que o pequeno recinto atual.
    vi:
      title: Tìm thấy nền cổng Chùa Bunhwangsa
      summary: Các nhà khảo cổ công bố nền trung môn cách tháp đá Bunhwangsa ở Gyeongju khoảng ba mươi mét về phía nam. Phát hiện cho thấy ngôi chùa thời nữ vương Seondeok vào thế kỷ 7 lớn hơn khuôn viên hiện nay rất nhiều.
    th:
      title: พบฐานประตูวัดพุนฮวังซา
      summary: นักโบราณคดีแถลงว่าพบฐานประตูกลางห่างจากเจดีย์หินวัดพุนฮวังซาในคยองจูไปทางใต้ราวสามสิบเมตร แสดงว่าวัดสมัยราชินีซอนด็อกในคริสต์ศตวรรษที่ 7 ใหญ่กว่าปัจจุบันมาก
    id:
      title: Gerbang Bunhwangsa yang hilang ditemukan
      summary: Arkeolog mengumumkan temuan fondasi gerbang tengah sekitar tiga puluh meter di selatan pagoda batu Bunhwangsa di Gyeongju. Kuil zaman Ratu Seondeok dari abad ketujuh itu ternyata jauh lebih luas daripada kompleks kecilnya sekarang.
