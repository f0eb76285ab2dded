id: tour-264133
region: seoul
lat: 37.58398
lng: 126.974679
address: 서울특별시 종로구 청와대로 1 청와대
importance: 2
category: history
placeType: landmark
era: modern
texts:
  ko:
    name: 청와대
    description: 푸른 기와집이라는 이름은 오랫동안 한국 대통령의 권력을 가리키는 말이었습니다. 북악산 아래 경복궁 후원이던 이 땅에는 일제강점기 총독 관저가 들어섰고, 1948년부터는 대통령이 살며 일했습니다. 1991년에 완공된 본관 지붕에는 한 장씩 구운 청기와 약 15만 장이 덮여 있습니다. 2022년 집무실이 용산으로 옮겨 가면서 경내가 개방되었다가, 2025년 대통령실 복귀를 위해 개방이 중단되었습니다. 관람 가능 여부는 미리 확인하십시오. 지붕은 정문 앞길에서도 잘 보입니다.
  en:
    name: Cheong Wa Dae
    description: The name means House of Blue Tiles, and it has long been shorthand for South Korea's presidency. Once the rear garden of Gyeongbokgung, this ground below Bugaksan held the Japanese governor-general's residence before presidents moved in from 1948. About 150,000 individually fired tiles cover the main building, completed in 1991. The grounds opened to the public in 2022, when the presidential office moved to Yongsan, and closed in 2025 for its return. Check whether visits are possible; the roof is easily seen from the road.
  ja:
    name: 青瓦台
    description: 青い瓦の館を意味するこの名は、長く韓国の大統領府の代名詞でした。北岳山の麓、景福宮の後苑だった土地に日本統治期の総督官邸が置かれ、1948年からは大統領が暮らし、執務しました。1991年に完成した本館は、一枚ずつ焼いた約15万枚の瓦で覆われています。2022年に執務室が龍山へ移ると敷地が公開されましたが、2025年に大統領府の復帰のため公開は中断されました。見学できるかは事前にご確認ください。屋根は前の道からもよく見えます。
  zh-Hans:
    name: 青瓦台
    description: 青瓦台因青色屋瓦得名，长期以来是韩国总统府的代称。北岳山下的这片土地原是景福宫的后苑，日本殖民时期建有总督官邸，1948年起成为总统居住和办公的地方。1991年落成的主楼覆盖着约十五万片逐一烧制的青瓦。2022年总统办公室迁往龙山后，这里向公众开放，2025年又因总统府迁回而停止开放。能否入内参观请事先确认，从门前的道路也能清楚地望见屋顶。
  es:
    name: Cheong Wa Dae, la Casa Azul
    description: Su nombre significa Casa de las Tejas Azules y es desde hace mucho sinónimo de la presidencia surcoreana. Antiguo jardín trasero de Gyeongbokgung, este terreno al pie del Bugaksan alojó al gobernador general japonés y, desde 1948, a los presidentes. Unas ciento cincuenta mil tejas cocidas una a una cubren el edificio principal, de 1991. El recinto se abrió al público en 2022, al mudarse la presidencia a Yongsan, y se cerró en 2025 para su regreso. Compruebe si admite visitas; el tejado se ve bien desde la calle.
  pt:
    name: Cheong Wa Dae, a Casa Azul
    description: O nome significa Casa das Telhas Azuis e há muito é sinônimo da presidência sul-coreana. Antigo jardim dos fundos de Gyeongbokgung, este terreno ao pé do Bugaksan abrigou o governador-geral japonês e, a partir de 1948, os presidentes. Cerca de cento e cinquenta mil telhas queimadas uma a uma cobrem o prédio principal, de 1991. O local abriu ao público em 2022, quando a presidência se mudou para Yongsan, e fechou em 2025 para seu retorno. Confira se há visitas; o telhado é bem visível da rua.
  vi:
    name: Nhà Xanh Cheong Wa Dae
    description: Cái tên nghĩa là ngôi nhà ngói xanh từ lâu đã đồng nghĩa với phủ tổng thống Hàn Quốc. Vốn là vườn sau của Gyeongbokgung, khu đất dưới núi Bugaksan từng có dinh toàn quyền Nhật, trước khi các tổng thống dọn đến từ năm 1948. Khoảng một trăm năm mươi nghìn viên ngói nung riêng từng viên phủ tòa nhà chính, hoàn thành năm 1991. Khuôn viên mở cửa năm 2022 khi văn phòng tổng thống dời sang Yongsan, rồi đóng năm 2025 để đón văn phòng trở lại. Hãy kiểm tra trước việc tham quan; mái nhà có thể thấy rõ từ ngoài đường.
  th:
    name: ทำเนียบชองวาแด
    description: ชื่อนี้แปลว่าเรือนกระเบื้องสีฟ้า และใช้เรียกแทนทำเนียบประธานาธิบดีเกาหลีใต้มานาน พื้นที่เชิงเขาพูกักซานเคยเป็นสวนหลังของคยองบกกุง ต่อมาเป็นที่พำนักของข้าหลวงใหญ่ญี่ปุ่น ก่อนประธานาธิบดีเข้าใช้ตั้งแต่ ค.ศ. 1948 อาคารหลักสร้างเสร็จใน ค.ศ. 1991 มุงกระเบื้องที่เผาทีละแผ่นราวหนึ่งแสนห้าหมื่นแผ่น ที่นี่เปิดให้เข้าชมใน ค.ศ. 2022 เมื่อสำนักประธานาธิบดีย้ายไปยงซาน และปิดใน ค.ศ. 2025 เพื่อย้ายกลับ โปรดตรวจสอบก่อนว่าเข้าชมได้หรือไม่ ส่วนหลังคามองเห็นชัดจากถนน
  id:
    name: Cheong Wa Dae, Gedung Biru
    description: Namanya berarti Rumah Genting Biru dan sudah lama menjadi sebutan bagi kepresidenan Korea Selatan. Dahulu taman belakang Gyeongbokgung, lahan di kaki Bugaksan ini menjadi kediaman gubernur jenderal Jepang sebelum ditempati para presiden sejak 1948. Sekitar seratus lima puluh ribu genting yang dibakar satu per satu menutupi gedung utama dari tahun 1991. Kompleksnya dibuka untuk umum pada 2022, ketika kantor presiden pindah ke Yongsan, lalu ditutup pada 2025 menjelang kepindahannya kembali. Periksa dahulu apakah kunjungan diizinkan; atapnya terlihat jelas dari jalan.
