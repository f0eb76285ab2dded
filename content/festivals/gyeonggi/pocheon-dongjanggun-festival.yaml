id: tour-2802702
region: gyeonggi
lat: 38.073479
lng: 127.412042
address: 경기도 포천시 이동면 포화로 259
importance: 2
startDate: '2026-12-24'
endDate: '2027-02-09'
texts:
  ko:
    name: 포천 백운계곡 동장군축제
    description: 매서운 추위를 장수에 빗댄 동장군을 포천 백운계곡에서는 반가운 손님으로 맞이합니다. 눈 덮인 골짜기에 커다란 얼음 나무가 서고, 그 곁에서 눈썰매와 얼음썰매, 얼음낚시를 즐깁니다. 실내 낚시터와 어린이 놀이 시설이 있어 어린아이와 함께 오기에도 좋습니다. 언 손은 갓 만든 따뜻한 음식으로 녹여 보시기 바랍니다.
  en:
    name: Pocheon Dongjanggun Winter Festival
    description: Koreans call bitter cold Dongjanggun, or General Winter, and Baegun Valley in Pocheon receives him as an honored guest. Towering ice trees stand in the snowy valley, beside sledding runs and holes for ice fishing. An indoor fishing pool and rides make it a good outing with small children. Warm your hands afterward over freshly cooked food.
  ja:
    name: 抱川白雲渓谷冬将軍祭り
    description: 厳しい寒さを武将にたとえた冬将軍を、抱川の白雲渓谷では大切な客として迎えます。雪の谷に大きな氷の木が立ち並び、そのそばで雪ぞりや氷ぞり、穴釣りが楽しめます。屋内の釣り場や遊具もあるので、小さな子ども連れにも向いています。かじかんだ手は、できたての温かい料理で温めてください。
  zh-Hans:
    name: 抱川白云溪谷冬将军节
    description: 韩国人把严寒称作冬将军，抱川的白云溪谷却把他当作贵客来迎接。积雪的山谷里立起高大的冰树，旁边可以滑雪橇、坐冰橇、凿冰垂钓。这里还有室内钓场和儿童游乐设施，适合带年幼的孩子同来。玩到手冷，就用刚出锅的热食暖一暖。
  es:
    name: Festival de Invierno Dongjanggun de Pocheon
    description: Los coreanos llaman al frío intenso Dongjanggun, el General Invierno, y el valle Baegun de Pocheon lo recibe como invitado de honor. Enormes árboles de hielo se alzan entre la nieve, junto a pistas de trineo y agujeros de pesca. Un estanque cubierto y varias atracciones lo hacen ideal para niños pequeños. Después, caliéntese las manos con un plato recién hecho.
  pt:
    name: Festival de Inverno Dongjanggun de Pocheon
    description: Os coreanos chamam o frio intenso de Dongjanggun, o General Inverno, e o vale Baegun, em Pocheon, o recebe como convidado de honra. Enormes árvores de gelo se erguem na neve, ao lado de pistas de trenó e buracos de pesca. Um tanque coberto e brinquedos tornam o passeio bom para crianças pequenas. Depois, aqueça as mãos com um prato feito na hora.
  vi:
    name: Lễ hội mùa đông Dongjanggun Pocheon
    description: Người Hàn gọi cái rét cắt da là Dongjanggun, tức Tướng quân Mùa đông, và thung lũng Baegun ở Pocheon đón ông như khách quý. Những cây băng cao lớn đứng giữa tuyết trắng, cạnh đường xe trượt và bãi câu trên băng. Hồ câu trong nhà và khu trò chơi rất hợp với trẻ nhỏ. Chơi xong, hãy sưởi ấm đôi tay bằng món ăn vừa nấu.
  th:
    name: เทศกาลฤดูหนาวทงจังกุนแห่งโพชอน
    description: ชาวเกาหลีเรียกความหนาวจัดว่าทงจังกุน หรือแม่ทัพฤดูหนาว และหุบเขาแพกุนในเมืองโพชอนก็ต้อนรับเขาอย่างแขกคนสำคัญ ต้นไม้น้ำแข็งสูงใหญ่ตั้งอยู่กลางหิมะ ข้างลานเลื่อนและลานตกปลาน้ำแข็ง บ่อตกปลาในร่มกับเครื่องเล่นทำให้เหมาะจะพาเด็กเล็กมาด้วย เล่นเสร็จแล้วคลายหนาวด้วยอาหารร้อนที่เพิ่งปรุงเสร็จ
  id:
    name: Festival Musim Dingin Dongjanggun Pocheon
    description: Orang Korea menyebut dingin yang menggigit sebagai Dongjanggun, Jenderal Musim Dingin, dan Lembah Baegun di Pocheon menyambutnya bak tamu kehormatan. Pohon es menjulang di lembah bersalju, di samping lintasan kereta luncur dan lubang pancing. Kolam pancing dalam ruangan serta wahana bermain cocok untuk anak kecil. Sesudahnya, hangatkan tangan dengan hidangan yang baru dimasak.
