- id: 1945-liberation
  year: 1945
  calendar: gregorian
  placeIds: [tour-130152, tour-129790]
  source:
    dataset: enwiki-day-page
    reference: '08-15'
  texts:
    ko:
      title: 광복
      summary: 일본이 항복을 선언하면서 삼십오 년에 걸친 식민 지배가 끝났습니다. 이튿날 서대문형무소의 문이 열리고, 풀려난 독립운동가들이 만세를 부르는 인파 속으로 걸어 나왔습니다.
    en:
      title: Korea is liberated
      summary: Japan announced its surrender, ending thirty-five years of colonial rule over Korea. The next day the gates of Seodaemun Prison opened, and jailed independence activists walked out into cheering crowds.
    ja:
      title: 植民地支配からの解放
      summary: 日本が降伏を発表し、三十五年に及ぶ植民地支配が終わりました。翌日には西大門刑務所の門が開き、独立運動家たちが歓呼する人々に迎えられました。
    zh-Hans:
      title: 韩国光复
      summary: 日本宣布投降，长达三十五年的殖民统治结束。第二天，西大门刑务所的大门打开，获释的独立运动人士走进欢呼的人群。
    es:
      title: Liberación de Corea
      summary: Japón anunció su rendición y terminaron treinta y cinco años de dominio colonial sobre Corea. Al día siguiente se abrió la prisión de Seodaemun, y los independentistas presos salieron entre vítores.
    pt:
      title: Libertação da Coreia
      summary: O Japão anunciou a rendição, encerrando trinta e cinco anos de domínio colonial sobre a Coreia. No dia seguinte, a prisão de Seodaemun se abriu, e os independentistas presos saíram sob aclamação.
    vi:
      title: Hàn Quốc được giải phóng
      summary: Nhật Bản tuyên bố đầu hàng, chấm dứt ba mươi lăm năm đô hộ Hàn Quốc. Hôm sau, cổng nhà tù Seodaemun mở ra và các nhà hoạt động độc lập bước vào giữa biển người reo hò.
    th:
      title: เกาหลีได้รับอิสรภาพ
      summary: ญี่ปุ่นประกาศยอมแพ้ การปกครองเกาหลีเป็นอาณานิคมนานสามสิบห้าปีจึงสิ้นสุด วันรุ่งขึ้นประตูเรือนจำซอแดมุนเปิดออก และนักสู้เพื่อเอกราชเดินออกมาท่ามกลางเสียงโห่ร้อง
    id:
      title: Korea merdeka
      summary: Jepang menyatakan menyerah, mengakhiri tiga puluh lima tahun penjajahan atas Korea. Keesokan harinya gerbang Penjara Seodaemun dibuka, dan para pejuang kemerdekaan keluar disambut sorak massa.
- id: 1948-government-established
  year: 1948
  calendar: gregorian
  placeIds: [tour-1849416]
  source:
    dataset: wikidata
    reference: Q16172129
  texts:
    ko:
      title: 대한민국 정부 수립
      summary: 광복 세 돌에 이승만 대통령이 서울 중앙청 앞에서 대한민국 정부의 수립을 선포했습니다. 그 자리 길 건너의 대한민국역사박물관이 첫 선거에서 정부 수립까지의 과정을 보여 줍니다.
    en:
      title: The Republic of Korea's government is inaugurated
      summary: Three years after liberation, President Syngman Rhee proclaimed the new government in front of Seoul's old Capitol. Across the street, the National Museum of Korean Contemporary History shows the road from the first election to that day.
    ja:
      title: 大韓民国政府の樹立
      summary: 解放から三年のこの日、李承晩大統領がソウルの中央庁前で政府の樹立を宣言しました。通りを挟んだ大韓民国歴史博物館が、初の選挙からの歩みを紹介しています。
    zh-Hans:
      title: 大韩民国政府成立
      summary: 光复三周年之际，李承晚总统在首尔中央厅前宣告政府成立。街对面的大韩民国历史博物馆展示了从首次选举到这一天的历程。
    es:
      title: Nace el Gobierno de la República de Corea
      summary: Tres años después de la liberación, el presidente Syngman Rhee proclamó el nuevo Gobierno ante el antiguo Capitolio de Seúl. Enfrente, el Museo Nacional de Historia Contemporánea muestra el camino desde las primeras elecciones hasta aquel día.
    pt:
      title: Nasce o governo da República da Coreia
      summary: Três anos após a libertação, o presidente Syngman Rhee proclamou o novo governo diante do antigo Capitólio de Seul. Do outro lado da rua, o Museu Nacional de História Contemporânea mostra o caminho desde a primeira eleição até aquele dia.
    vi:
      title: Thành lập chính phủ Đại Hàn Dân Quốc
      summary: Ba năm sau giải phóng, Tổng thống Syngman Rhee tuyên bố lập chính phủ trước tòa nhà chính quyền cũ ở Seoul. Bên kia đường, Bảo tàng Lịch sử Đương đại giới thiệu chặng đường từ cuộc bầu cử đầu tiên đến ngày ấy.
    th:
      title: จัดตั้งรัฐบาลสาธารณรัฐเกาหลี
      summary: สามปีหลังได้อิสรภาพ ประธานาธิบดีอีซึงมันประกาศตั้งรัฐบาลหน้าอาคารรัฐบาลกลางเดิมในโซล พิพิธภัณฑ์ประวัติศาสตร์ร่วมสมัยฝั่งตรงข้ามเล่าเส้นทางนับจากการเลือกตั้งครั้งแรกจนถึงวันนั้น
    id:
      title: Pemerintah Republik Korea berdiri
      summary: Tiga tahun setelah merdeka, Presiden Syngman Rhee memaklumkan pemerintahan baru di depan bekas Gedung Kapitol Seoul. Di seberang jalan, Museum Nasional Sejarah Kontemporer menampilkan perjalanan sejak pemilu pertama hingga hari itu.
- id: 1987-independence-hall-opens
  year: 1987
  calendar: gregorian
  placeIds: [tour-129790]
  source:
    dataset: kowiki-article
    reference: 독립기념관 (대한민국)
  texts:
    ko:
      title: 독립기념관 개관
      summary: 온 국민의 성금으로 지은 독립기념관이 천안에서 문을 열었습니다. 다섯 해 전 일본의 역사 교과서 문제를 계기로 시작된 모금이 독립운동의 자료를 한데 모으는 결실을 맺었습니다.
    en:
      title: Independence Hall opens
      summary: The Independence Hall of Korea, built with donations from across the nation, opened in Cheonan. The campaign to gather the records of the independence movement began five years earlier, during a dispute over Japanese history textbooks.
    ja:
      title: 独立記念館が開館
      summary: 国民の募金で建てられた独立記念館が天安に開館しました。独立運動の資料を集めるこの事業は、五年前の日本の歴史教科書問題をきっかけに始まりました。
    zh-Hans:
      title: 独立纪念馆开馆
      summary: 由全国民众捐资兴建的独立纪念馆在天安开馆。这项汇集独立运动史料的事业，起因于五年前的日本历史教科书争议。
    es:
      title: Abre el Salón de la Independencia
      summary: El Salón de la Independencia, costeado con donativos de todo el país, abrió en Cheonan. La campaña para reunir la memoria independentista surgió cinco años antes, durante una polémica por los manuales de historia japoneses.
    pt:
      title: Abre o Salão da Independência
      summary: O Salão da Independência, erguido com doações de todo o país, abriu em Cheonan. A campanha para reunir a memória independentista surgira cinco anos antes, numa polêmica sobre livros didáticos de história japoneses.
    vi:
      title: Khánh thành Nhà kỷ niệm Độc lập
      summary: Nhà kỷ niệm Độc lập, xây bằng tiền quyên góp toàn dân, mở cửa ở Cheonan. Cuộc vận động sưu tập tư liệu độc lập khởi đầu năm năm trước, từ tranh cãi về sách giáo khoa lịch sử Nhật.
    th:
      title: เปิดหอรำลึกเอกราช
      summary: หอรำลึกเอกราชที่สร้างด้วยเงินบริจาคจากทั่วประเทศเปิดที่ชอนอัน โครงการรวบรวมหลักฐานการกู้ชาตินี้เริ่มเมื่อห้าปีก่อนจากข้อพิพาทเรื่องตำราประวัติศาสตร์ญี่ปุ่น
    id:
      title: Gedung Kemerdekaan dibuka
      summary: Gedung Kemerdekaan, yang dibangun dari sumbangan rakyat, dibuka di Cheonan. Gerakan menghimpun catatan perjuangan itu bermula lima tahun sebelumnya dari sengketa buku pelajaran sejarah Jepang.
