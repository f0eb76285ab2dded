- id: 1467-wongaksa-pagoda-completed
  year: 1467
  calendar: gregorian
  lunarDate: { year: 1467, month: 4, day: 8 }
  placeIds: [tour-129534]
  source:
    dataset: annals
    reference: wga_11304008_001
  texts:
    ko:
      title: 원각사 십층석탑 완성
      summary: 유교 국가에서 불교를 깊이 믿은 세조가 부처님 오신 날에 연등회를 열어 원각사 탑의 완성을 축하했습니다. 절은 사라졌지만 조각으로 뒤덮인 대리석 탑은 탑골공원의 유리 보호각 안에 서 있습니다.
    en:
      title: The Wongaksa pagoda is completed
      summary: King Sejo, a devout Buddhist at the head of a Confucian state, marked the completion of Wongaksa Temple's pagoda with a lantern festival on Buddha's Birthday. The temple is gone, but the richly carved marble tower stands under glass in Tapgol Park.
    ja:
      title: 円覚寺の石塔が完成
      summary: 儒教の国で仏教を深く信じた世祖が、釈迦の誕生日に燃灯会を開いて円覚寺の塔の完成を祝いました。寺はなくなりましたが、彫刻に覆われた大理石の塔はタプコル公園のガラスの覆いの中に立っています。
    zh-Hans:
      title: 圆觉寺石塔落成
      summary: 身为儒教国家君主却笃信佛教的世祖，在佛诞日举行燃灯会，庆祝圆觉寺塔落成。寺院早已不存，布满雕刻的大理石塔仍立在塔谷公园的玻璃罩内。
    es:
      title: Se termina la pagoda de Wongaksa
      summary: El rey Sejo, budista devoto al frente de un Estado confuciano, celebró la conclusión de la pagoda de Wongaksa con una fiesta de faroles en el natalicio de Buda. El templo desapareció, pero la torre de mármol tallado sigue bajo cristal en el Parque Tapgol.
    pt:
      title: Fica pronto o pagode de Wongaksa
      summary: O rei Sejo, budista devoto à frente de um Estado confuciano, celebrou a conclusão do pagode de Wongaksa com uma festa de lanternas no aniversário de Buda. O templo sumiu, mas a torre de mármore esculpido segue sob vidro no Parque Tapgol.
    vi:
      title: Hoàn thành tháp Chùa Wongaksa
      summary: Vua Sejo, một Phật tử sùng đạo đứng đầu quốc gia Nho giáo, mở hội đèn lồng vào lễ Phật đản để mừng tháp Chùa Wongaksa hoàn thành. Chùa không còn, nhưng ngọn tháp cẩm thạch chạm trổ vẫn đứng trong lồng kính ở Công viên Tapgol.
    th:
      title: เจดีย์วัดวอนกักซาสร้างเสร็จ
      summary: พระเจ้าเซโจ ผู้ศรัทธาพุทธศาสนาแม้ปกครองรัฐขงจื๊อ ทรงฉลองเจดีย์วัดวอนกักซาด้วยเทศกาลโคมในวันประสูติพระพุทธเจ้า วัดไม่เหลือแล้ว แต่เจดีย์หินอ่อนสลักลายยังตั้งอยู่ในครอบกระจกที่สวนทัปกล
    id:
      title: Pagoda Wongaksa rampung
      summary: Raja Sejo, penganut Buddha yang taat di negara Konfusianis, merayakan rampungnya pagoda Kuil Wongaksa dengan festival lampion pada hari kelahiran Buddha. Kuilnya telah lenyap, tetapi menara marmer berukir itu berdiri dalam selubung kaca di Taman Tapgol.
