- id: 1882-treaty-of-jemulpo
  year: 1882
  calendar: gregorian
  lunarDate: { year: 1882, month: 7, day: 17 }
  placeIds: [tour-947611]
  source:
    dataset: annals
    reference: wza_11907017_002
  texts:
    ko:
      title: 제물포 조약
      summary: 임오군란의 뒷수습으로 조선은 일본에 배상금을 물고 공사관 경비병의 주둔을 허용했습니다. 조약을 맺은 작은 포구 제물포는 이듬해 개항하여 지금의 인천 개항장 거리로 자랐습니다.
    en:
      title: Treaty of Jemulpo
      summary: After a soldiers' mutiny in Seoul, Joseon agreed to pay Japan damages and let its troops guard the legation. Jemulpo, the small harbour where they signed, opened to trade the next year and became Incheon's port quarter.
    ja:
      title: 済物浦条約
      summary: 壬午軍乱の後始末として、朝鮮は日本への賠償と公使館警備兵の駐留を認めました。調印の地の済物浦は翌年開港し、今の仁川開港場通りへと発展しました。
    zh-Hans:
      title: 济物浦条约
      summary: 为处理壬午兵变，朝鲜同意向日本赔款并允许日军驻守公使馆。签约的小港济物浦次年开埠，发展成今天的仁川开港场街区。
    es:
      title: Tratado de Jemulpo
      summary: Tras un motín militar en Seúl, Joseon aceptó indemnizar a Japón y admitir tropas en su legación. Jemulpo, el pequeño puerto de la firma, se abrió al comercio al año siguiente y es hoy el barrio portuario de Incheon.
    pt:
      title: Tratado de Jemulpo
      summary: Após um motim militar em Seul, Joseon aceitou indenizar o Japão e admitir tropas em sua legação. Jemulpo, o pequeno porto da assinatura, abriu-se ao comércio no ano seguinte e é hoje o bairro portuário de Incheon.
    vi:
      title: Hiệp ước Jemulpo
      summary: Sau cuộc binh biến ở Seoul, Joseon chịu bồi thường và cho lính Nhật đóng giữ công sứ quán. Bến nhỏ Jemulpo, nơi ký kết, mở cửa năm sau và trở thành phố cảng Incheon.
    th:
      title: สนธิสัญญาเชมุลโพ
      summary: หลังทหารก่อกบฏในโซล โชซอนยอมชดใช้ให้ญี่ปุ่นและให้ทหารญี่ปุ่นเฝ้าสถานทูต ท่าเรือเล็กเชมุลโพที่ใช้ลงนามเปิดค้าขายในปีถัดมาและกลายเป็นย่านเมืองท่าอินชอน
    id:
      title: Perjanjian Jemulpo
      summary: Setelah pemberontakan tentara di Seoul, Joseon setuju membayar ganti rugi dan menerima pasukan penjaga legasi Jepang. Jemulpo, bandar kecil tempat penandatanganan, dibuka untuk perdagangan setahun kemudian dan menjadi kawasan pelabuhan Incheon.
