- id: 1973-busan-tower-completed
  year: 1973
  calendar: gregorian
  placeIds: [tour-126121]
  source:
    dataset: kowiki-article
    reference: 다이아몬드 타워 (부산)
  texts:
    ko:
      title: 부산타워 완공
      summary: 부산항을 굽어보는 용두산공원에 높이 약 120미터의 흰 전망탑이 완공되었습니다. 꼭대기의 전망대는 불국사 다보탑의 지붕 장식을 본떠 만들었습니다.
    en:
      title: Busan Tower is completed
      summary: A white observation tower about 120 metres tall was finished in Yongdusan Park, above Busan's harbour. Soon a symbol of the city, it has a viewing deck modelled on the canopy of Dabotap Pagoda at Bulguksa.
    ja:
      title: 釜山タワーが完成
      summary: 釜山港を見下ろす龍頭山公園に、高さ約120メートルの白い展望塔が完成しました。まもなく街の象徴となった塔の展望台は、仏国寺の多宝塔の天蓋をかたどっています。
    zh-Hans:
      title: 釜山塔竣工
      summary: 一座高约120米的白色观光塔在俯瞰釜山港的龙头山公园落成。它很快成为城市的象征，塔顶观景台仿照佛国寺多宝塔的宝盖而建。
    es:
      title: Se termina la Torre de Busan
      summary: Una torre blanca de observación de unos 120 metros quedó lista en el parque Yongdusan, sobre el puerto de Busan. Pronto se hizo símbolo de la ciudad, y su mirador imita el remate de la pagoda Dabotap de Bulguksa.
    pt:
      title: A Torre de Busan fica pronta
      summary: Uma torre branca de observação de cerca de 120 metros foi concluída no parque Yongdusan, acima do porto de Busan. Logo virou símbolo da cidade, e seu mirante imita o topo do pagode Dabotap, de Bulguksa.
    vi:
      title: Hoàn thành tháp Busan
      summary: Ngọn tháp trắng cao khoảng 120 mét hoàn thành trong công viên Yongdusan nhìn xuống cảng Busan. Tháp sớm thành biểu tượng của thành phố, với đài quan sát mô phỏng phần lọng của tháp Dabotap ở Chùa Bulguksa.
    th:
      title: ปูซานทาวเวอร์สร้างเสร็จ
      summary: หอชมวิวสีขาวสูงราว 120 เมตรสร้างเสร็จในสวนยงดูซันเหนือท่าเรือปูซาน ไม่นานหอนี้ก็กลายเป็นสัญลักษณ์ของเมือง โดยมีชั้นชมวิวที่จำลองจากฉัตรของเจดีย์ทาโบทับที่วัดพุลกุกซา
    id:
      title: Menara Busan rampung
      summary: Menara pandang putih setinggi sekitar 120 meter selesai dibangun di Taman Yongdusan, di atas pelabuhan Busan. Menara itu segera menjadi lambang kota, dan anjungannya meniru tudung Pagoda Dabotap di Bulguksa.
