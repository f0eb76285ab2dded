- id: 1478-tripitaka-inventory
  year: 1478
  calendar: gregorian
  lunarDate: { year: 1478, month: 11, day: 21 }
  placeIds: [tour-126175]
  source:
    dataset: annals
    reference: wia_10911021_001
  texts:
    ko:
      title: 해인사 대장경을 조사하게 하다
      summary: 성종이 경상도 관찰사에게 해인사에 있는 대장경의 수량과 목록을 조사하게 했습니다. 불교를 억누르던 조선에서도 지켜진 팔만여 장의 경판은 지금도 같은 절에 보관되어 있습니다.
    en:
      title: The king orders a count of the Tripitaka
      summary: King Seongjong told the provincial governor to make an inventory of the Buddhist canon held at Haeinsa Temple. Protected even under a Confucian state, its more than eighty thousand woodblocks remain at the same temple today.
    ja:
      title: 海印寺の大蔵経の調査を命じる
      summary: 成宗が地方長官に、海印寺にある大蔵経の数と目録を調べるよう命じました。儒教国家のもとでも守られた八万枚余りの版木は、今も同じ寺にあります。
    zh-Hans:
      title: 下令清点海印寺大藏经
      summary: 成宗命庆尚道观察使调查海印寺大藏经的数量和目录。这八万多块经板在崇儒的朝代也得到保护，至今仍藏于该寺。
    es:
      title: El rey manda contar el Tripitaka
      summary: El rey Seongjong ordenó al gobernador provincial inventariar el canon budista del Templo Haeinsa. Protegidas incluso por un Estado confuciano, sus más de ochenta mil planchas de madera siguen hoy en el mismo templo.
    pt:
      title: O rei manda contar o Tripitaka
      summary: O rei Seongjong mandou o governador provincial inventariar o cânone budista do Templo Haeinsa. Protegidas até por um Estado confuciano, suas mais de oitenta mil matrizes de madeira continuam hoje no mesmo templo.
    vi:
      title: Lệnh kiểm kê Đại tạng kinh
      summary: Vua Seongjong sai quan đầu tỉnh kiểm kê Đại tạng kinh ở Chùa Haeinsa. Được gìn giữ cả dưới triều Nho giáo, hơn tám vạn mộc bản nay vẫn ở chùa.
    th:
      title: สั่งสำรวจพระไตรปิฎก
      summary: พระเจ้าซองจงสั่งเจ้าเมืองทำบัญชีพระไตรปิฎกที่วัดแฮอินซา แม่พิมพ์กว่าแปดหมื่นแผ่นได้รับการรักษาแม้ในรัฐขงจื๊อ และยังอยู่ที่วัดเดิม
    id:
      title: Raja memerintahkan pendataan Tripitaka
      summary: Raja Seongjong menyuruh gubernur provinsi mendata kitab Buddha di Kuil Haeinsa. Dilindungi bahkan oleh negara Konfusius, delapan puluh ribu lebih papan cetaknya masih tersimpan di sana.
