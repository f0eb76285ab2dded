- id: 1592-battle-of-okpo
  year: 1592
  calendar: gregorian
  lunarDate: { year: 1592, month: 5, day: 7 }
  placeIds: [tour-126386]
  source:
    dataset: kowiki-article
    reference: 옥포 해전
  texts:
    ko:
      title: 옥포 해전
      summary: 이순신이 원균의 함대와 함께 거제 옥포에서 일본 배 26척을 부수어 임진왜란의 첫 승리를 거두었습니다. 그의 함대는 사흘 전, 지금 진남관이 서 있는 여수의 수군 본영에서 출항했습니다.
    en:
      title: Yi Sun-sin's first victory
      summary: Yi Sun-sin, joined by Won Gyun, destroyed twenty-six Japanese ships at Okpo on Geojedo, Korea's first victory of the Imjin War. His fleet had sailed three days earlier from its headquarters in Yeosu, where Jinnamgwan Hall now stands.
    ja:
      title: 玉浦の海戦
      summary: 李舜臣は元均の水軍と合流し、巨済島の玉浦で日本の船26隻を撃破して、この戦争で朝鮮初の勝利を挙げました。艦隊はその3日前、現在鎮南館が立つ麗水の本営から出港しています。
    zh-Hans:
      title: 玉浦海战
      summary: 李舜臣与元均会合，在巨济岛玉浦击毁二十六艘日本船只，取得朝鲜在壬辰倭乱中的首场胜利。他的舰队三天前从丽水的水军本营出发，那里如今立着镇南馆。
    es:
      title: La primera victoria de Yi Sun-sin
      summary: Yi Sun-sin, junto con Won Gyun, destruyó veintiséis naves japonesas en Okpo, en Geojedo, primera victoria coreana de la guerra Imjin. Su flota había zarpado tres días antes del cuartel general de Yeosu, donde hoy se alza Jinnamgwan.
    pt:
      title: A primeira vitória de Yi Sun-sin
      summary: Yi Sun-sin, ao lado de Won Gyun, destruiu vinte e seis navios japoneses em Okpo, em Geojedo, a primeira vitória coreana na Guerra Imjin. Sua frota zarpara três dias antes do quartel-general de Yeosu, onde hoje fica Jinnamgwan.
    vi:
      title: Chiến thắng đầu tiên của Yi Sun-sin
      summary: Yi Sun-sin cùng Won Gyun phá hủy hai mươi sáu thuyền Nhật ở Okpo trên đảo Geojedo, thắng lợi đầu tiên của Joseon trong chiến tranh Nhâm Thìn. Ba ngày trước, hạm đội của ông xuất phát từ bản doanh Yeosu, nơi nay có Jinnamgwan.
    th:
      title: ชัยชนะแรกของอีซุนชิน
      summary: อีซุนชินร่วมกับวอนกยุนทำลายเรือญี่ปุ่น 26 ลำที่อกโพบนเกาะคอเจโด เป็นชัยชนะแรกของเกาหลีในสงครามอิมจิน กองเรือของเขาออกจากกองบัญชาการที่ยอซูเมื่อสามวันก่อน ตรงที่ตั้งหอชินนัมกวันในปัจจุบัน
    id:
      title: Kemenangan pertama Yi Sun-sin
      summary: Yi Sun-sin bersama Won Gyun menghancurkan dua puluh enam kapal Jepang di Okpo, Geojedo, kemenangan pertama Korea dalam Perang Imjin. Armadanya bertolak tiga hari sebelumnya dari markas di Yeosu, tempat Balai Jinnamgwan kini berdiri.
