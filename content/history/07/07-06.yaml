- id: 2011-pyeongchang-wins-olympic-bid
  year: 2011
  calendar: gregorian
  placeIds: [tour-2733036]
  source:
    dataset: kowiki-article
    reference: '2018년 동계 올림픽'
  texts:
    ko:
      title: 평창, 동계 올림픽을 유치하다
      summary: 남아프리카공화국 더반에서 열린 총회에서 평창이 세 번째 도전 끝에 2018년 동계 올림픽 개최지로 뽑혔습니다. 개회식이 열린 자리의 기념관이 유치부터 폐막까지의 이야기를 전합니다.
    en:
      title: PyeongChang wins the Winter Olympics
      summary: On its third attempt, PyeongChang was chosen in Durban, South Africa, to host the 2018 Winter Games. A memorial hall on the site of the opening ceremony tells the story from the bid to the closing day.
    ja:
      title: 平昌が冬季五輪の招致に成功
      summary: 南アフリカのダーバンで、平昌が三度目の挑戦の末に2018年冬季五輪の開催地に選ばれました。開会式会場の跡に立つ記念館が、招致から閉幕までを伝えています。
    zh-Hans:
      title: 平昌申冬奥成功
      summary: 在南非德班，第三次申办的平昌当选2018年冬奥会举办地。开幕式场地上的纪念馆讲述了从申办到闭幕的历程。
    es:
      title: PyeongChang logra los Juegos de Invierno
      summary: Al tercer intento, PyeongChang fue elegida en Durban, Sudáfrica, sede de los Juegos de Invierno de 2018. Un memorial en el lugar de la inauguración cuenta la historia desde la candidatura hasta la clausura.
    pt:
      title: PyeongChang conquista os Jogos de Inverno
      summary: Na terceira tentativa, PyeongChang foi escolhida em Durban, na África do Sul, como sede dos Jogos de Inverno de 2018. Um memorial no local da abertura conta a história da candidatura ao encerramento.
    vi:
      title: PyeongChang giành quyền đăng cai Olympic
      summary: Ở lần ứng cử thứ ba, PyeongChang được chọn tại Durban, Nam Phi, làm chủ nhà Olympic mùa đông 2018. Nhà lưu niệm tại nơi diễn ra lễ khai mạc kể lại chặng đường từ vận động đến bế mạc.
    th:
      title: พย็องชังได้เป็นเจ้าภาพโอลิมปิกฤดูหนาว
      summary: ในการเสนอตัวครั้งที่สาม พย็องชังได้รับเลือกที่เมืองเดอร์บัน แอฟริกาใต้ ให้จัดโอลิมปิกฤดูหนาว ค.ศ. 2018 หอรำลึกบนพื้นที่พิธีเปิดเล่าเรื่องตั้งแต่การเสนอตัวจนถึงวันปิดการแข่งขัน
    id:
      title: PyeongChang terpilih untuk Olimpiade
      summary: Pada upaya ketiga, PyeongChang dipilih di Durban, Afrika Selatan, sebagai tuan rumah Olimpiade Musim Dingin 2018. Gedung peringatan di lokasi upacara pembukaan mengisahkannya dari pencalonan hingga penutupan.
