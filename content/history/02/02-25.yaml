- id: 1988-sixth-republic-begins
  year: 1988
  calendar: gregorian
  placeIds: [tour-126827]
  source:
    dataset: kowiki-day-page
    reference: '02-25'
  texts:
    ko:
      title: 새 헌법 아래 첫 대통령 취임
      summary: '1987년 민주화로 되살아난 직접 선거에서 당선된 노태우 대통령이 국회의사당 앞에서 취임했습니다. 그 뒤 2013년까지 새 대통령은 5년마다 같은 날 같은 자리에서 선서했습니다.'
    en:
      title: First inauguration under the new constitution
      summary: Roh Tae-woo, winner of the direct election restored by the democracy movement of 1987, was sworn in as president outside the National Assembly. Until 2013, each successor took the oath on the same date and spot, five years apart.
    ja:
      title: 新憲法下で初の大統領就任
      summary: '1987年の民主化で復活した直接選挙で当選した盧泰愚が、国会議事堂の前で大統領に就任しました。以後2013年まで、新大統領は5年ごとに同じ日、同じ場所で宣誓しました。'
    zh-Hans:
      title: 新宪法下首位总统就职
      summary: 在1987年民主化后恢复的直接选举中当选的卢泰愚，在国会议事堂前就任总统。此后直到2013年，历任新总统每隔五年都在同一天、同一地点宣誓。
    es:
      title: Primera investidura con la nueva Constitución
      summary: Roh Tae-woo, ganador de la elección directa recuperada por el movimiento democrático de 1987, juró como presidente ante la Asamblea Nacional. Hasta 2013, cada sucesor prestó juramento en la misma fecha y lugar, cada cinco años.
    pt:
      title: Primeira posse sob a nova Constituição
      summary: Roh Tae-woo, vencedor da eleição direta restaurada pelo movimento democrático de 1987, tomou posse como presidente diante da Assembleia Nacional. Até 2013, cada sucessor prestou juramento na mesma data e local, de cinco em cinco anos.
    vi:
      title: Lễ nhậm chức đầu tiên theo hiến pháp mới
      summary: Roh Tae-woo, người thắng cuộc bầu cử trực tiếp được phong trào dân chủ 1987 khôi phục, tuyên thệ tổng thống trước tòa nhà Quốc hội. Đến năm 2013, cứ năm năm một lần, người kế nhiệm đều tuyên thệ cùng ngày, cùng nơi.
    th:
      title: พิธีรับตำแหน่งแรกใต้รัฐธรรมนูญใหม่
      summary: โนแทอู ผู้ชนะการเลือกตั้งโดยตรงที่ขบวนการประชาธิปไตย ค.ศ. 1987 ทวงคืนมา สาบานตนเป็นประธานาธิบดีหน้าอาคารรัฐสภา จนถึง ค.ศ. 2013 ผู้สืบตำแหน่งทุกคนสาบานตนในวันและสถานที่เดียวกันทุกห้าปี
    id:
      title: Pelantikan pertama di bawah konstitusi baru
      summary: Roh Tae-woo, pemenang pemilihan langsung yang dipulihkan gerakan demokrasi 1987, dilantik sebagai presiden di depan Gedung Majelis Nasional. Hingga 2013, setiap penggantinya bersumpah pada tanggal dan tempat yang sama, lima tahun sekali.
