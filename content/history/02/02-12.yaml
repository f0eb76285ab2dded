- id: 529-muryeong-queen-buried
  year: 529
  calendar: lunar
  placeIds: [tour-126681]
  source:
    dataset: web
    reference: https://www.koya-culture.com/news/article.html?no=91556
  texts:
    ko:
      title: 무령왕비, 왕 곁에 묻히다
      summary: 삼년상을 마친 백제 무령왕의 왕비가 공주의 벽돌무덤에 남편과 나란히 안장되었습니다. 이때 닫힌 무덤은 1971년 배수 공사 중에 발견될 때까지 한 번도 도굴되지 않았습니다.
    en:
      title: A Baekje queen joins her king
      summary: After more than two years of mourning rites, King Muryeong's queen was laid beside him in their brick tomb in Gongju. The chamber sealed then stayed untouched until workers digging a drain came upon it in 1971.
    ja:
      title: 武寧王妃を王の隣に埋葬
      summary: '2年余りの喪を終え、百済の武寧王の妃が公州のれんが造りの墓に夫と並んで葬られました。このとき閉じられた墓は、1971年に排水工事で見つかるまで一度も荒らされませんでした。'
    zh-Hans:
      title: 武宁王妃与王合葬
      summary: 两年多的丧期结束后，百济武宁王的王妃与丈夫合葬于公州的砖室墓。墓室自此封闭，直到1971年修排水沟时被发现，从未遭到盗掘。
    es:
      title: Una reina de Baekje junto a su rey
      summary: Tras más de dos años de ritos de duelo, la esposa del rey Muryeong fue depositada a su lado en su tumba de ladrillo de Gongju. La cámara quedó intacta hasta que unos obreros la hallaron en 1971 al cavar un desagüe.
    pt:
      title: Uma rainha de Baekje junto a seu rei
      summary: Após mais de dois anos de ritos de luto, a esposa do rei Muryeong foi sepultada ao lado dele na tumba de tijolos de Gongju. A câmara ficou intacta até que operários a encontraram em 1971, ao cavar um dreno.
    vi:
      title: Vương hậu Baekje về bên vua
      summary: Sau hơn hai năm tang lễ, vương hậu của vua Muryeong được đặt cạnh chồng trong ngôi mộ gạch ở Gongju. Hầm mộ đóng lại từ đó vẫn nguyên vẹn cho đến khi được phát hiện lúc đào rãnh thoát nước năm 1971.
    th:
      title: ราชินีแพ็กเจบรรทมเคียงพระราชา
      summary: หลังพิธีไว้ทุกข์กว่าสองปี พระศพพระมเหสีของพระเจ้ามูรยองได้รับการบรรจุเคียงพระสวามีในสุสานอิฐที่คงจู ห้องสุสานไม่เคยถูกแตะต้องจนคนงานขุดทางระบายน้ำมาพบใน ค.ศ. 1971
    id:
      title: Ratu Baekje menyusul rajanya
      summary: Setelah masa berkabung lebih dari dua tahun, permaisuri Raja Muryeong dibaringkan di sisinya dalam makam bata di Gongju. Ruang yang ditutup saat itu tak tersentuh hingga ditemukan pekerja penggali saluran air pada 1971.
