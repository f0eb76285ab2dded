- id: 2013-naro-reaches-orbit
  year: 2013
  calendar: gregorian
  placeIds: [tour-751881]
  source:
    dataset: enwiki-day-page
    reference: '01-30'
  texts:
    ko:
      title: 나로호 발사 성공
      summary: 러시아와 함께 개발한 나로호가 두 번의 실패 끝에 위성을 궤도에 올렸습니다. 고흥 나로우주센터에서 이루어진 이 발사는 대한민국 땅에서 거둔 첫 위성 발사 성공이었습니다.
    en:
      title: The Naro rocket reaches orbit
      summary: After two failed attempts, the Naro rocket, developed together with Russia, carried a science satellite into orbit. The flight from the Naro Space Center in Goheung was the first successful satellite launch from South Korean soil.
    ja:
      title: 羅老号の打ち上げに成功
      summary: ロシアと共同開発したロケット羅老号が、2度の失敗を経て衛星を軌道に乗せました。高興の羅老宇宙センターからのこの飛行は、韓国国内で初めて成功した衛星打ち上げでした。
    zh-Hans:
      title: 罗老号发射成功
      summary: 与俄罗斯合作研制的罗老号火箭在两次失败后，终于把卫星送入轨道。这次在高兴罗老宇宙中心进行的发射，是韩国首次在本土成功发射卫星。
    es:
      title: El cohete Naro alcanza la órbita
      summary: Tras dos intentos fallidos, el cohete Naro, desarrollado con Rusia, puso en órbita un satélite científico. El vuelo desde el Centro Espacial Naro, en Goheung, fue el primer lanzamiento exitoso de un satélite desde suelo surcoreano.
    pt:
      title: O foguete Naro chega à órbita
      summary: Após duas tentativas fracassadas, o foguete Naro, desenvolvido com a Rússia, pôs em órbita um satélite científico. O voo a partir do Centro Espacial Naro, em Goheung, foi o primeiro lançamento bem-sucedido de satélite em solo sul-coreano.
    vi:
      title: Tên lửa Naro lên quỹ đạo
      summary: Sau hai lần thất bại, tên lửa Naro phát triển cùng Nga đã đưa một vệ tinh khoa học vào quỹ đạo. Chuyến bay từ Trung tâm Vũ trụ Naro ở Goheung là lần phóng vệ tinh thành công đầu tiên trên đất Hàn Quốc.
    th:
      title: จรวดนาโรขึ้นสู่วงโคจร
      summary: หลังล้มเหลวสองครั้ง จรวดนาโรที่พัฒนาร่วมกับรัสเซียก็นำดาวเทียมวิทยาศาสตร์ขึ้นสู่วงโคจรได้ เที่ยวบินจากศูนย์อวกาศนาโรในโคฮึงนี้เป็นการปล่อยดาวเทียมสำเร็จครั้งแรกจากแผ่นดินเกาหลีใต้
    id:
      title: Roket Naro mencapai orbit
      summary: Setelah dua kali gagal, roket Naro yang dikembangkan bersama Rusia membawa satelit ilmiah ke orbit. Penerbangan dari Pusat Antariksa Naro di Goheung itu menjadi peluncuran satelit pertama yang berhasil dari tanah Korea Selatan.
