- id: 2004-first-impeachment-vote
  year: 2004
  calendar: gregorian
  placeIds: [tour-126827]
  source:
    dataset: enwiki-day-page
    reference: '03-12'
  texts:
    ko:
      title: 국회의 첫 대통령 탄핵 소추
      summary: 국회가 본회의장의 몸싸움 끝에 선거 중립 의무 위반 등을 이유로 노무현 대통령 탄핵 소추안을 가결했습니다. 두 달 뒤 헌법재판소가 이를 기각해 대통령은 직무에 복귀했습니다.
    en:
      title: The Assembly's first impeachment of a president
      summary: After scuffles in the chamber, the National Assembly voted to impeach President Roh Moo-hyun on charges that included breaching electoral neutrality. The Constitutional Court rejected the case two months later, and he returned to his duties.
    ja:
      title: 国会が初の大統領弾劾訴追
      summary: 国会は議場でのもみ合いの末、選挙での中立義務違反などを理由に盧武鉉大統領の弾劾訴追案を可決しました。2か月後に憲法裁判所がこれを棄却し、大統領は職務に復帰しました。
    zh-Hans:
      title: 国会首次弹劾总统
      summary: 在议场发生肢体冲突后，国会以违反选举中立义务等理由通过了对总统卢武铉的弹劾案。两个月后宪法法院予以驳回，他恢复了职务。
    es:
      title: Primer juicio político a un presidente
      summary: Tras forcejeos en el hemiciclo, la Asamblea Nacional aprobó someter a juicio político al presidente Roh Moo-hyun, acusado entre otras cosas de violar la neutralidad electoral. El Tribunal Constitucional lo desestimó dos meses después y él retomó sus funciones.
    pt:
      title: Primeiro impeachment votado na Assembleia
      summary: Após tumulto no plenário, a Assembleia Nacional aprovou o impeachment do presidente Roh Moo-hyun, acusado, entre outras coisas, de violar a neutralidade eleitoral. O Tribunal Constitucional rejeitou o caso dois meses depois, e ele reassumiu o cargo.
    vi:
      title: Quốc hội lần đầu luận tội tổng thống
      summary: Sau những xô xát trong nghị trường, Quốc hội thông qua việc luận tội Tổng thống Roh Moo-hyun, trong đó có cáo buộc vi phạm trung lập bầu cử. Hai tháng sau, Tòa án Hiến pháp bác bỏ và ông trở lại nhiệm sở.
    th:
      title: รัฐสภาลงมติถอดถอนประธานาธิบดีครั้งแรก
      summary: หลังเกิดการยื้อยุดในห้องประชุม รัฐสภาลงมติยื่นถอดถอนประธานาธิบดีโนมูฮยอนด้วยข้อกล่าวหาที่รวมถึงการไม่เป็นกลางในการเลือกตั้ง สองเดือนต่อมาศาลรัฐธรรมนูญยกคำร้อง และเขากลับมาปฏิบัติหน้าที่
    id:
      title: Pemakzulan presiden pertama oleh Majelis
      summary: Setelah kericuhan di ruang sidang, Majelis Nasional menyetujui pemakzulan Presiden Roh Moo-hyun, antara lain atas tuduhan melanggar netralitas pemilu. Mahkamah Konstitusi menolaknya dua bulan kemudian, dan ia kembali bertugas.
