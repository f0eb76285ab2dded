- id: 525-royal-outing-to-cheonjeon-ri
  year: 525
  calendar: lunar
  placeIds: [tour-128191]
  source:
    dataset: web
    reference: https://www.usjournal.kr/news/newsview.php?ncode=179513571233608
  texts:
    ko:
      title: 바위에 남은 신라 왕족의 나들이
      summary: 법흥왕의 동생이 새벽에 누이라 부른 여인과 울주의 골짜기를 찾아, 선사 시대 그림이 있는 바위에 방문 기록을 새겼습니다. 두 사람이 세상을 떠난 뒤 그의 아내가 찾아와 덧붙인 글도 천전리 바위에 나란히 남아 있습니다.
    en:
      title: A Silla outing carved in rock
      summary: At dawn, King Beopheung's brother visited a valley in Ulju with a lady he called his sister and had their outing inscribed below prehistoric carvings. After both had died, his widow came to the Cheonjeon-ri rock and added her own words beside theirs.
    ja:
      title: 岩に残る新羅王族の遠出
      summary: 法興王の弟が夜明けに、妹と呼ぶ女性と蔚州の谷を訪れ、先史時代の絵のある岩にその記録を刻ませました。二人の死後に彼の妻が訪れて書き加えた文も、川前里の岩に並んで残っています。
    zh-Hans:
      title: 刻在岩壁上的新罗出游
      summary: 法兴王的弟弟在黎明时分与他称为妹妹的女子同游蔚州山谷，在史前岩画下方刻字留念。两人去世后，他的遗孀来到川前里岩壁，又在旁边添刻了一段文字。
    es:
      title: Una excursión de Silla grabada en roca
      summary: Al alba, el hermano del rey Beopheung visitó un valle de Ulju con una dama a la que llamaba hermana e hizo grabar el paseo bajo unos petroglifos. Muertos ambos, su viuda acudió a la roca de Cheonjeon-ri y añadió al lado sus palabras.
    pt:
      title: Um passeio de Silla gravado na rocha
      summary: Ao amanhecer, o irmão do rei Beopheung visitou um vale de Ulju com uma dama a quem chamava de irmã e mandou gravar o passeio sob desenhos pré-históricos. Mortos os dois, sua viúva foi à rocha de Cheonjeon-ri e acrescentou ao lado suas palavras.
    vi:
      title: Chuyến du ngoạn Silla khắc trên đá
      summary: Lúc bình minh, em trai vua Beopheung cùng một người ông gọi là em gái đến thung lũng ở Ulju và cho khắc lại chuyến đi dưới các hình tiền sử. Sau khi cả hai mất, vợ ông tìm đến vách đá Cheonjeon-ri và khắc thêm lời bên cạnh.
    th:
      title: การประพาสของราชวงศ์ชิลลาบนผาหิน
      summary: ยามรุ่งสาง พระอนุชาของพระเจ้าพอบฮึงเสด็จเที่ยวหุบเขาในอุลจูกับสตรีที่ทรงเรียกว่าน้องสาว และให้จารึกเรื่องไว้ใต้ภาพสลักก่อนประวัติศาสตร์ เมื่อทั้งสองสิ้นแล้ว พระชายาได้มาที่ผาชอนจอนรีและจารึกข้อความเพิ่มไว้ข้างกัน
    id:
      title: Tamasya bangsawan Silla terpahat di batu
      summary: Saat fajar, adik Raja Beopheung mengunjungi lembah di Ulju bersama perempuan yang ia sebut saudarinya dan memahatkan kisahnya di bawah ukiran prasejarah. Setelah keduanya wafat, jandanya datang ke batu Cheonjeon-ri dan menambahkan tulisan di sampingnya.
