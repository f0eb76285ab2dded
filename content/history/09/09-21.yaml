- id: 1954-hallasan-reopened
  year: 1954
  calendar: gregorian
  placeIds: [tour-1907801, tour-127635]
  source:
    dataset: kowiki-article
    reference: 제주 4·3 사건
  texts:
    ko:
      title: 한라산이 다시 열리고 4·3이 끝나다
      summary: 한라산 출입 금지가 풀리며, 무력 충돌과 진압 속에 많게는 삼만 명의 주민이 희생된 제주 4·3이 칠 년여 만에 끝났습니다. 제주4·3평화공원에는 희생자들의 이름이 새겨져 있습니다.
    en:
      title: Hallasan reopens, ending the Jeju April Third period
      summary: The ban on entering Hallasan was lifted, closing seven years of uprising and suppression in which as many as thirty thousand islanders died. The names of the known victims are inscribed at the Jeju April Third Peace Park.
    ja:
      title: 漢拏山の開放と済州四・三事件の終結
      summary: 漢拏山の立ち入り禁止が解かれ、武力衝突と鎮圧で最大三万人の島民が犠牲となった七年余りが終わりました。済州四・三平和公園には犠牲者の名が刻まれています。
    zh-Hans:
      title: 汉拿山解禁，济州四三事件结束
      summary: 汉拿山的封山令解除，持续七年多、令多达三万岛民丧生的武装冲突与镇压宣告结束。济州四三和平公园镌刻着遇难者的姓名。
    es:
      title: El Hallasan reabre tras la tragedia de Jeju
      summary: Se levantó la prohibición de entrar en el Hallasan, tras siete años de levantamiento y represión con hasta treinta mil isleños muertos. Los nombres de las víctimas conocidas están grabados en el Parque de la Paz del Tres de Abril de Jeju.
    pt:
      title: O Hallasan reabre após a tragédia de Jeju
      summary: Caiu a proibição de entrar no Hallasan, após sete anos de levante e repressão com até trinta mil ilhéus mortos. Os nomes das vítimas conhecidas estão gravados no Parque da Paz Três de Abril, em Jeju.
    vi:
      title: Mở lại núi Hallasan, khép lại biến cố Jeju
      summary: Lệnh cấm vào núi Hallasan được bãi bỏ, khép lại bảy năm nổi dậy và trấn áp khiến tới ba vạn dân đảo thiệt mạng. Tên các nạn nhân đã xác định được khắc tại Công viên Hòa bình Jeju 3 tháng 4.
    th:
      title: เปิดเขาฮัลลาซัน ปิดฉากเหตุการณ์เชจู
      summary: คำสั่งห้ามเข้าเขาฮัลลาซันถูกยกเลิก ปิดฉากการลุกฮือและปราบปรามเจ็ดปีที่คร่าชีวิตชาวเกาะมากถึงสามหมื่นคน ชื่อผู้เสียชีวิตที่ระบุตัวได้จารึกไว้ที่สวนสันติภาพเชจู 3 เมษายน
    id:
      title: Hallasan dibuka, tragedi Jeju berakhir
      summary: Larangan memasuki Hallasan dicabut, menutup tujuh tahun pemberontakan dan penumpasan yang menewaskan hingga tiga puluh ribu warga pulau. Nama para korban yang diketahui terukir di Taman Perdamaian Jeju Tiga April.
