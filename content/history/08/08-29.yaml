- id: 1910-annexation-proclaimed
  year: 1910
  calendar: gregorian
  placeIds: [tour-129790]
  source:
    dataset: enwiki-day-page
    reference: '08-29'
  texts:
    ko:
      title: 경술국치
      summary: 일주일 동안 비밀에 부쳐졌던 병합 조약이 공포되어 대한제국이 일본의 식민지가 되었습니다. 독립기념관은 나라를 잃기까지의 과정과 그 뒤 삼십오 년의 저항을 전시합니다.
    en:
      title: The Korean Empire ends
      summary: The annexation treaty, kept secret for a week, was proclaimed, and Korea became a Japanese colony. The Independence Hall of Korea documents how sovereignty was lost and the thirty-five years of resistance that followed.
    ja:
      title: 大韓帝国の終わり
      summary: 一週間伏せられていた併合条約が公布され、韓国は日本の植民地となりました。独立記念館は、主権を失うまでの経緯とその後三十五年の抵抗を展示しています。
    zh-Hans:
      title: 大韩帝国灭亡
      summary: 保密一周的合并条约正式公布，韩国沦为日本的殖民地。独立纪念馆展示了丧失主权的经过和此后三十五年的抗争。
    es:
      title: Fin del Imperio coreano
      summary: Se proclamó el tratado de anexión, secreto durante una semana, y Corea pasó a ser colonia japonesa. El Salón de la Independencia documenta la pérdida de la soberanía y los treinta y cinco años de resistencia.
    pt:
      title: Fim do Império Coreano
      summary: O tratado de anexação, secreto por uma semana, foi proclamado, e a Coreia virou colônia japonesa. O Salão da Independência documenta a perda da soberania e os trinta e cinco anos de resistência.
    vi:
      title: Đế quốc Đại Hàn chấm dứt
      summary: Hiệp ước sáp nhập giữ kín một tuần được công bố, và Hàn Quốc thành thuộc địa của Nhật. Nhà kỷ niệm Độc lập trưng bày quá trình mất nước cùng ba mươi lăm năm kháng cự sau đó.
    th:
      title: จักรวรรดิเกาหลีสิ้นสุด
      summary: สนธิสัญญาผนวกที่ปิดเป็นความลับหนึ่งสัปดาห์ถูกประกาศ เกาหลีจึงตกเป็นอาณานิคมญี่ปุ่น หอรำลึกเอกราชจัดแสดงการเสียอธิปไตยและการต่อต้านตลอดสามสิบห้าปีถัดมา
    id:
      title: Kekaisaran Korea berakhir
      summary: Perjanjian aneksasi yang dirahasiakan sepekan diumumkan, dan Korea menjadi jajahan Jepang. Gedung Kemerdekaan mendokumentasikan hilangnya kedaulatan dan tiga puluh lima tahun perlawanan sesudahnya.
- id: 1876-birth-of-kim-gu
  year: 1876
  calendar: gregorian
  lunarDate: { year: 1876, month: 7, day: 11 }
  placeIds: [tour-127643]
  source:
    dataset: kowiki-article
    reference: 김구
  texts:
    ko:
      title: 김구가 태어나다
      summary: 중국에서 대한민국 임시정부를 이끌고, 광복 뒤에는 분단을 막으려 애쓴 김구가 황해도 해주에서 태어났습니다. 그는 자신이 유해를 모셔 온 동지들과 함께 효창공원에 잠들어 있습니다.
    en:
      title: Kim Gu is born
      summary: Kim Gu, who led the Provisional Government in China and later worked to prevent Korea's division, was born in Haeju. He is buried in Hyochang Park, near the comrades whose remains he brought home.
    ja:
      title: 金九の誕生
      summary: 中国で臨時政府を率い、解放後は分断を防ごうとした金九が海州で生まれました。自ら遺骨を迎えた同志たちとともに、孝昌公園に眠っています。
    zh-Hans:
      title: 金九诞生
      summary: 在中国领导临时政府、光复后力阻分裂的金九在海州出生。他与自己迎回遗骨的同志们一起长眠在孝昌公园。
    es:
      title: Nace Kim Gu
      summary: Kim Gu, que dirigió el Gobierno Provisional en China y luchó contra la división de Corea, nació en Haeju. Yace en el parque Hyochang, junto a los compañeros cuyos restos repatrió.
    pt:
      title: Nasce Kim Gu
      summary: Kim Gu, que chefiou o Governo Provisório na China e lutou contra a divisão da Coreia, nasceu em Haeju. Jaz no parque Hyochang, perto dos companheiros cujos restos repatriou.
    vi:
      title: Kim Gu chào đời
      summary: Kim Gu, người lãnh đạo Chính phủ lâm thời ở Trung Quốc và cố ngăn đất nước chia cắt, sinh tại Haeju. Ông yên nghỉ ở công viên Hyochang, cạnh các đồng chí được ông đưa hài cốt về.
    th:
      title: คิมกูถือกำเนิด
      summary: คิมกู ผู้นำรัฐบาลพลัดถิ่นในจีนและผู้พยายามยับยั้งการแบ่งประเทศ เกิดที่แฮจู ร่างของเขาฝังที่สวนฮโยชัง ใกล้สหายที่เขานำอัฐิกลับมา
    id:
      title: Kim Gu lahir
      summary: Kim Gu, pemimpin Pemerintahan Sementara di Tiongkok yang berupaya mencegah pembelahan Korea, lahir di Haeju. Ia dimakamkan di Taman Hyochang, dekat rekan-rekan yang jenazahnya ia pulangkan.
