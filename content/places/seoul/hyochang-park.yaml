id: tour-127643
region: seoul
lat: 37.544509
lng: 126.961877
address: 서울특별시 용산구 효창원로 177-18
importance: 2
category: history
placeType: park
designation: historic-site
texts:
  ko:
    name: 효창공원
    description: 본래 정조의 어린 아들 문효세자가 묻힌 왕실 묘역이었으나, 일제는 이곳에 골프장을 만들고 끝내 무덤을 옮겼습니다. 광복 뒤 임시정부 주석 김구는 이 땅을 독립운동가들의 안식처로 삼아 이봉창, 윤봉길, 백정기의 유해를 모셔 왔습니다. 1949년 암살된 김구 자신도 여기에 묻혔습니다. 삼의사 묘에서 봉분을 세어 보면 셋이 아니라 넷입니다. 맨 왼쪽은 1910년 중국에서 처형된 뒤 아직 유해를 찾지 못한 안중근을 위해 비워 둔 자리입니다.
  en:
    name: Hyochang Park
    description: This was the burial ground of King Jeongjo's young son, until colonial authorities laid out a golf course and eventually removed the royal graves. After liberation, Kim Gu, head of the Korean Provisional Government, reburied the independence fighters Lee Bong-chang, Yun Bong-gil and Baek Jeong-gi here. Assassinated in 1949, he lies nearby. At the tomb of the three patriots, you will count four mounds. The one on the left is empty, kept for An Jung-geun, who was executed in China in 1910 and whose remains have never been found.
  ja:
    name: 孝昌公園
    description: もとは正祖の幼い息子が眠る王室の墓所でしたが、日本統治期にゴルフ場が造られ、やがて墓も移されました。解放後、大韓民国臨時政府の主席だった金九が、独立運動家の李奉昌、尹奉吉、白貞基の遺骨をここに改葬しました。1949年に暗殺された金九自身も近くに眠ります。三義士の墓で墳丘を数えると、四つあります。左端は、1910年に中国で処刑され、今も遺骨が見つからない安重根のために空けてある墓です。
  zh-Hans:
    name: 孝昌公园
    description: 这里原是正祖幼子的王室墓园，日本殖民当局在此修建高尔夫球场，后来又把坟墓迁走。光复后，大韩民国临时政府主席金九将独立运动人士李奉昌、尹奉吉和白贞基的遗骨迁葬于此。金九1949年遇刺，也长眠在附近。在三义士墓前数一数，坟丘却有四座。最左边是一座空坟，留给1910年在中国被处死、遗骨至今未能找到的安重根。
  es:
    name: Parque Hyochang
    description: Aquí estuvo enterrado un hijo pequeño del rey Jeongjo, hasta que las autoridades coloniales trazaron un campo de golf y acabaron retirando las tumbas reales. Tras la liberación, Kim Gu, jefe del Gobierno Provisional, trajo los restos de los independentistas Lee Bong-chang, Yun Bong-gil y Baek Jeong-gi. Asesinado en 1949, él mismo yace cerca. En la tumba de los tres patriotas contará cuatro túmulos. El de la izquierda está vacío, reservado para An Jung-geun, ejecutado en China en 1910 y cuyos restos nunca se han encontrado.
  pt:
    name: Parque Hyochang
    description: Aqui esteve sepultado um filho pequeno do rei Jeongjo, até que as autoridades coloniais abriram um campo de golfe e acabaram removendo os túmulos reais. Após a libertação, Kim Gu, chefe do Governo Provisório, trouxe os restos dos combatentes da independência Lee Bong-chang, Yun Bong-gil e Baek Jeong-gi. Assassinado em 1949, ele próprio jaz ali perto. No túmulo dos três patriotas, você contará quatro montes. O da esquerda está vazio, reservado a An Jung-geun, executado na China em 1910 e cujos restos nunca foram encontrados.
  vi:
    name: Công viên Hyochang
    description: Nơi đây vốn là khu mộ người con trai nhỏ của vua Jeongjo, cho đến khi chính quyền thuộc địa làm sân golf rồi dời các mộ hoàng gia đi. Sau giải phóng, Kim Gu, người đứng đầu Chính phủ Lâm thời, cải táng các chí sĩ Lee Bong-chang, Yun Bong-gil và Baek Jeong-gi về đây. Bị ám sát năm 1949, ông cũng nằm gần đó. Ở khu mộ ba nghĩa sĩ, bạn sẽ đếm được bốn gò. Gò bên trái còn trống, dành cho An Jung-geun, người bị hành quyết tại Trung Quốc năm 1910 và chưa tìm thấy hài cốt.
  th:
    name: สวนฮโยชาง
    description: เดิมที่นี่เป็นสุสานของโอรสวัยเยาว์ของพระเจ้าชองโจ จนทางการอาณานิคมสร้างสนามกอล์ฟและย้ายสุสานหลวงออกไปในที่สุด หลังได้เอกราช คิมกู ผู้นำรัฐบาลพลัดถิ่น นำอัฐิของนักต่อสู้อีบงชาง ยุนบงกิล และแพ็กจองกีมาฝังไว้ ตัวเขาถูกลอบสังหารใน ค.ศ. 1949 และฝังอยู่ใกล้กัน ที่สุสานสามวีรชน คุณจะนับเนินได้สี่เนิน เนินซ้ายสุดว่างเปล่า เก็บไว้ให้อันจุงกึนซึ่งถูกประหารในจีนเมื่อ ค.ศ. 1910 และยังไม่พบร่าง
  id:
    name: Taman Hyochang
    description: Dahulu ini makam putra kecil Raja Jeongjo, sampai penguasa kolonial membuat lapangan golf dan akhirnya memindahkan pusara kerajaan. Setelah kemerdekaan, Kim Gu, pemimpin Pemerintahan Sementara Korea, memakamkan kembali pejuang Lee Bong-chang, Yun Bong-gil, dan Baek Jeong-gi di sini. Ia sendiri dibunuh pada 1949 dan dimakamkan tak jauh dari mereka. Di makam tiga patriot, Anda akan menghitung empat gundukan. Yang paling kiri kosong, disediakan bagi An Jung-geun, yang dihukum mati di Tiongkok pada 1910 dan jasadnya belum ditemukan.
