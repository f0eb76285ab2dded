- id: 525-king-muryeong-buried
  year: 525
  calendar: lunar
  placeIds: [tour-126681]
  source:
    dataset: web
    reference: https://www.koya-culture.com/news/article.html?no=91556
  texts:
    ko:
      title: 무령왕, 능에 묻히다
      summary: 백제 무령왕이 세상을 떠난 지 두 해 남짓 만에 공주의 벽돌무덤에 안장되었습니다. 함께 묻은 돌판에는 이 날짜와, 땅의 신에게 돈을 치르고 무덤 터를 샀다는 글이 새겨져 있습니다.
    en:
      title: King Muryeong is laid to rest
      summary: More than two years after his death, Baekje's King Muryeong was placed in his brick tomb in Gongju. Stone tablets left inside give this date and record that the plot was bought from the earth gods.
    ja:
      title: 武寧王が陵に葬られる
      summary: 百済の武寧王が、死去から二年余りを経て公州のれんがの墓に葬られました。墓内の石板には、この日付と、土地の神から墓所を買ったことが刻まれています。
    zh-Hans:
      title: 武宁王下葬
      summary: 百济武宁王去世两年多后，被安葬在公州的砖室墓中。墓内石板刻有这一日期，还写明墓地是向土地神买下的。
    es:
      title: Sepultura del rey Muryeong
      summary: Más de dos años después de morir, el rey Muryeong de Baekje fue depositado en su tumba de ladrillo de Gongju. Unas losas del interior dan esta fecha y registran la compra del terreno a los dioses de la tierra.
    pt:
      title: O rei Muryeong é sepultado
      summary: Mais de dois anos após morrer, o rei Muryeong, de Baekje, foi posto em seu túmulo de tijolos em Gongju. Lajes no interior trazem esta data e registram a compra do terreno aos deuses da terra.
    vi:
      title: An táng vua Muryeong
      summary: Hơn hai năm sau khi mất, vua Muryeong của Baekje được đặt vào lăng gạch ở Gongju. Các phiến đá trong lăng ghi ngày này và việc mua đất từ thổ thần.
    th:
      title: ฝังพระศพพระเจ้ามูรยอง
      summary: กว่าสองปีหลังสวรรคต พระศพพระเจ้ามูรยองแห่งแพ็กเจถูกอัญเชิญเข้าสุสานอิฐในคงจู แผ่นหินภายในระบุวันที่นี้และบันทึกว่าซื้อที่ดินจากเทพแห่งแผ่นดิน
    id:
      title: Raja Muryeong dimakamkan
      summary: Lebih dari dua tahun setelah wafat, Raja Muryeong dari Baekje ditempatkan di makam batanya di Gongju. Lempeng batu di dalamnya mencatat tanggal ini dan pembelian lahan dari dewa bumi.
