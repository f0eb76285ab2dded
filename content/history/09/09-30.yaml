- id: 1963-yi-jun-remains-return
  year: 1963
  calendar: gregorian
  placeIds: [tour-127220]
  source:
    dataset: kowiki-day-page
    reference: '09-30'
  texts:
    ko:
      title: 헤이그 특사 이준, 고국에 돌아오다
      summary: '1907년 헤이그에서 국권을 호소하다 숨진 이준의 유해가 쉰여섯 해 만에 돌아왔습니다. 며칠 뒤 그는 북한산 자락 수유리에 묻혔고, 지금은 둘레길이 묘역 앞을 지납니다.'
    en:
      title: Envoy Yi Jun's remains come home
      summary: The remains of Yi Jun, who died in The Hague in 1907 while pleading for Korea's sovereignty, returned after fifty-six years. He was buried days later at Suyu-ri on the slopes of Bukhansan, beside today's circuit trail.
    ja:
      title: ハーグ特使、李儁の遺骨が帰国
      summary: '1907年にハーグで国の主権を訴えて客死した李儁の遺骨が、五十六年ぶりに帰国しました。数日後に北漢山のふもとの水踰里に葬られ、今は周回路が墓の前を通ります。'
    zh-Hans:
      title: 海牙特使李儁遗骸归国
      summary: '1907年在海牙为国家主权奔走而客死的李儁，遗骸时隔五十六年回国。几天后他被安葬在北汉山麓的水逾里，如今环山步道从墓前经过。'
    es:
      title: Vuelven los restos del enviado Yi Jun
      summary: Los restos de Yi Jun, muerto en La Haya en 1907 mientras defendía la soberanía coreana, regresaron tras cincuenta y seis años. Días después fue enterrado en Suyu-ri, en la falda del Bukhansan, junto al actual sendero circular.
    pt:
      title: Voltam os restos do enviado Yi Jun
      summary: Os restos de Yi Jun, morto em Haia em 1907 ao defender a soberania coreana, retornaram após cinquenta e seis anos. Dias depois, ele foi sepultado em Suyu-ri, na encosta do Bukhansan, junto à atual trilha circular.
    vi:
      title: Hài cốt đặc sứ Yi Jun hồi hương
      summary: Hài cốt Yi Jun, người mất ở La Hay năm 1907 khi đi kêu gọi cho chủ quyền đất nước, trở về sau năm mươi sáu năm. Vài ngày sau, ông được an táng ở Suyu-ri dưới chân núi Bukhansan, cạnh đường mòn vòng quanh núi ngày nay.
    th:
      title: อัฐิทูตอีจุนกลับบ้านเกิด
      summary: อัฐิของอีจุน ผู้เสียชีวิตที่กรุงเฮกใน ค.ศ. 1907 ขณะเรียกร้องอธิปไตยให้เกาหลี กลับมาหลังห้าสิบหกปี ไม่กี่วันต่อมาจึงฝังที่ซูยูรีเชิงเขาพุกฮันซัน ริมเส้นทางเดินรอบเขาในปัจจุบัน
    id:
      title: Jenazah utusan Yi Jun pulang
      summary: Jenazah Yi Jun, yang wafat di Den Haag pada 1907 saat memperjuangkan kedaulatan Korea, kembali setelah lima puluh enam tahun. Beberapa hari kemudian ia dimakamkan di Suyu-ri, di lereng Bukhansan, dekat jalur lingkar yang sekarang.
